import { contract } from '@fieldday/core';
import { ok, read, write } from '../../platform/http/endpoint';
import { getWeek } from './calendar';
import { getCompany, linkSession, unlinkSession } from './company';
import { dismissReceipts, getReceipt, latestReceipt } from './receipts';
import { redo, undo } from './record-once';
import { getSwitches, setSwitches } from './switches';

const { week } = contract;

export const endpoints = [
  read(week.get, (ctx, { viewer, query }) => getWeek(ctx, viewer.id, query)),
  read(week.switches, (ctx, { viewer }) => getSwitches(ctx, viewer.id)),
  write(week.setSwitches, (tx, { viewer, body }) => setSwitches(tx, viewer.id, body)),

  read(week.latestReceipt, (ctx, { viewer }) => latestReceipt(ctx, viewer.id)),
  write(week.dismissReceipts, (tx, { viewer }) => dismissReceipts(tx, viewer.id).then(ok)),
  read(week.receipt, async (ctx, { viewer, params }) => ({
    receipt: await getReceipt(ctx, viewer.id, params.id),
  })),
  write(week.undo, (tx, { viewer, params }) => undo(tx, viewer.id, params.id).then(ok)),
  write(week.redo, (tx, { viewer, params }) => redo(tx, viewer.id, params.id).then(ok)),

  read(week.company, (ctx, { viewer, params, query }) => getCompany(ctx, viewer.id, params.id, query.level)),
  write(week.link, (tx, { viewer, params, body }) =>
    linkSession(tx, viewer.id, params.id, body.eventId).then(ok),
  ),
  write(week.unlink, (tx, { viewer, params }) => unlinkSession(tx, viewer.id, params.id).then(ok)),
];
