import { z } from 'zod';
import { proof } from './auth';
import { done } from './fields';
import { route } from './route';

export const privacy = {
  exportLink: route({
    method: 'POST',
    path: '/me/export',
    summary: "An address for one's export, good for five minutes while this device is signed in",
    access: 'account',
    body: proof,
    reply: z.object({ url: z.string() }),
    secret: true,
  }),
  export: route({
    method: 'GET',
    path: '/exports/:token',
    summary: 'Everything stored about oneself, as a zip of JSON, GPX tracks, photos and videos',
    access: 'public',
    params: z.object({ token: z.string().max(200) }),
    reply: 'application/zip',
  }),
  deleteAccount: route({
    method: 'POST',
    path: '/me/delete',
    summary: "Erase one's account",
    access: 'account',
    body: proof,
    reply: done,
    secret: true,
  }),
};
