import { z } from 'zod';
import { done } from './fields';
import { route } from './route';

export const privacy = {
  export: route({
    method: 'GET',
    path: '/me/export',
    summary: 'Everything stored about oneself, as one JSON file',
    access: 'account',
    reply: 'application/json',
  }),
  deleteAccount: route({
    method: 'POST',
    path: '/me/delete',
    summary: "Erase one's account; an account that has a password must give it",
    access: 'account',
    body: z.object({ password: z.string().max(256).optional() }),
    reply: done,
    secret: true,
  }),
};
