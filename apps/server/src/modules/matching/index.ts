import { contract } from '@fieldday/core';
import { wholeList } from '../../platform/db/paging';
import { ok, read, write } from '../../platform/http/endpoint';
import type { Module } from '../../platform/module';
import { alertWishes } from './alerts';
import { demandAround } from './demand';
import { gamesFor } from './games';
import { fillGap, fillGaps, getGap, stopFilling } from './gaps';
import { hostProposal, listProposals, passOn } from './proposals';
import { matchWishes } from './proposing';
import { deleteWish, listWishes, saveWish } from './wishes';

export { lookForWishes } from './alerts';
export { wishLayer } from './demand';

const { wishes } = contract;

const TABLES = ['wishes', 'proposalMembers', 'eventAsks'] as const;

export const matchingModule: Module = {
  endpoints: [
    write(wishes.create, (tx, { viewer, body }) => saveWish(tx, viewer.id, body)),
    read(wishes.list, (ctx, { viewer }) => listWishes(ctx, viewer.id).then(wholeList)),
    write(wishes.edit, (tx, { viewer, params, body }) => saveWish(tx, viewer.id, body, params.id)),
    write(wishes.delete, (tx, { viewer, params }) => deleteWish(tx, viewer.id, params.id).then(ok)),
    read(wishes.games, (ctx, { viewer }) => gamesFor(ctx, viewer.id).then(wholeList)),
    read(wishes.proposals, (ctx, { viewer }) => listProposals(ctx, viewer.id).then(wholeList)),
    write(wishes.host, (tx, { viewer, params, body }) => hostProposal(tx, viewer.id, params.id, body)),
    write(wishes.pass, (tx, { viewer, params }) => passOn(tx, viewer.id, params.id).then(ok)),
    read(wishes.demand, (ctx, { viewer, query }) => demandAround(ctx, viewer.id, query).then(wholeList)),
    read(wishes.gap, (ctx, { viewer, params }) => getGap(ctx, viewer.id, params.id)),
    write(wishes.fillGap, (tx, { viewer, params }) => fillGap(tx, viewer.id, params.id)),
    write(wishes.stopFilling, (tx, { viewer, params }) => stopFilling(tx, viewer.id, params.id)),
  ],
  jobs: [matchWishes, alertWishes, fillGaps],
  personalData: {
    tables: [...TABLES],
    export: async (ctx, userId) => ({
      wishes: await listWishes(ctx, userId),
      proposals: await listProposals(ctx, userId),
    }),
    async erase({ db }, userId) {
      for (const table of TABLES) await db.deleteFrom(table).where('userId', '=', userId).execute();
    },
  },
};
