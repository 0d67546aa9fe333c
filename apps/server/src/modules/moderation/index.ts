import { contract } from '@fieldday/core';
import { ok, read, write } from '../../platform/http/endpoint';
import type { Module } from '../../platform/module';
import { decide, mailSuspension, reinstate } from './decisions';
import { legalText } from './legal';
import { personalData } from './personal-data';
import { listDecisions, listQueue } from './queue';
import { report } from './reports';

const { moderation } = contract;

export const moderationModule: Module = {
  endpoints: [
    write(moderation.report, (tx, { viewer, body }) => report(tx, viewer.id, body).then(ok)),
    read(moderation.queue, (ctx, { query }) => listQueue(ctx, query)),
    write(moderation.decide, (tx, { viewer, body }) => decide(tx, viewer.id, body).then(ok)),
    read(moderation.record, (ctx, { query }) => listDecisions(ctx, query)),
    write(moderation.reinstate, (tx, { viewer, params }) => reinstate(tx, viewer.id, params.id).then(ok)),
    read(moderation.page, async ({ config }, { params }) => ({ text: legalText(config, params.page) })),
  ],
  jobs: [mailSuspension],
  personalData,
};
