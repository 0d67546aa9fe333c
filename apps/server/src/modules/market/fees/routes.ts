import { contract, type Fee } from '@fieldday/core';
import { wholeList } from '../../../platform/db/paging';
import { ok, read, write } from '../../../platform/http/endpoint';
import { requireRole } from '../../clubs';
import { getOrder } from '../orders/present';
import { createFee, remindOfFee } from './asking';
import { deleteFee, orderFee, recordFee } from './paying';
import { findFee, listFees, listPayers } from './queries';

const { fees } = contract;

export const feeEndpoints = [
  read(fees.list, (ctx, { viewer, params }) => listFees(ctx, viewer.id, params.id).then(wholeList)),
  write(fees.create, async (tx, { viewer, params, body }) => {
    const id = await createFee(tx, viewer.id, params.id, body);
    return (await listFees(tx, viewer.id, params.id)).find((fee) => fee.id === id) as Fee;
  }),
  write(fees.delete, (tx, { viewer, params }) => deleteFee(tx, viewer.id, params.id).then(ok)),
  read(fees.payers, async (ctx, { viewer, params }) => {
    requireRole((await findFee(ctx, viewer.id, params.id)).club, 'staff');
    return wholeList(await listPayers(ctx, params.id));
  }),
  write(fees.order, async (tx, { viewer, params }) =>
    getOrder(tx, viewer.id, await orderFee(tx, viewer.id, params.id, params.memberId)),
  ),
  write(fees.record, (tx, { viewer, params, body }) =>
    recordFee(tx, viewer.id, params.id, params.memberId, body.state).then(ok),
  ),
  write(fees.remind, (tx, { viewer, params }) => remindOfFee(tx, viewer.id, params.id)),
];
