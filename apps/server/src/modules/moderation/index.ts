import { contract } from '@fieldday/core';
import { ok, read, write } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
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
    write(moderation.decide, async (tx, { viewer, body }) => {
      await decide(tx, viewer.id, body);
      const { action, targetType, targetId } = body;
      tx.afterCommit(() => logSecurity(tx.log, 'moderated', viewer.id, { action, targetType, targetId }));
      return ok();
    }),
    read(moderation.record, (ctx, { query }) => listDecisions(ctx, query)),
    write(moderation.reinstate, async (tx, { viewer, params: { id } }) => {
      await reinstate(tx, viewer.id, id);
      tx.afterCommit(() =>
        logSecurity(tx.log, 'moderated', viewer.id, { action: 'reinstate', targetId: id }),
      );
      return ok();
    }),
    read(moderation.page, async ({ config }, { params }) => ({ text: legalText(config, params.page) })),
  ],
  jobs: [mailSuspension],
  personalData,
};
