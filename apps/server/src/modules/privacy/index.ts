import { contract } from '@fieldday/core';
import { transact } from '../../platform/context';
import { ok, read, writeDirect } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import type { Module, PersonalData } from '../../platform/module';
import { confirmIdentity, deleteUser } from '../accounts';
import { exportLink, exportZip } from './export';

/** `holders` runs from the lowest module to the highest. Erasing goes the other way, as the references do. */
export function privacyModule(holders: PersonalData[]): Module {
  return {
    endpoints: [
      writeDirect(contract.privacy.exportLink, async (ctx, { viewer, body }) => {
        await confirmIdentity(ctx, viewer, body);
        return exportLink(ctx, viewer);
      }),
      read(contract.privacy.export, (ctx, { params }) => exportZip(ctx, holders, params.token)),

      writeDirect(contract.privacy.deleteAccount, async (ctx, { viewer, body }) => {
        await confirmIdentity(ctx, viewer, body);
        await transact(ctx, (tx) =>
          deleteUser(tx, viewer.id, async () => {
            for (const holder of holders.toReversed()) await holder.erase(tx, viewer.id);
          }),
        );
        logSecurity(ctx.log, 'account deleted', viewer.id);
        return ok();
      }),
    ],
  };
}
