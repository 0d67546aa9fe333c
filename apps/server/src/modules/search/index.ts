import { contract } from '@fieldday/core';
import { read } from '../../platform/http/endpoint';
import type { Module } from '../../platform/module';
import { searchPeople, suggestPeople } from './people';

export const searchModule: Module = {
  endpoints: [
    read(contract.search.people, async (ctx, { viewer, query }) => ({
      items: await searchPeople(ctx, viewer.id, query.q),
      next: null,
    })),
    read(contract.search.suggestions, async (ctx, { viewer }) => ({
      items: await suggestPeople(ctx, viewer.id),
      next: null,
    })),
  ],
};
