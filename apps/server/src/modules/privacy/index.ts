import { contract } from '@fieldday/core';
import { transact } from '../../platform/context';
import { ok, read, writeDirect } from '../../platform/http/endpoint';
import type { Module, PersonalData } from '../../platform/module';
import { confirmPassword, deleteUser } from '../accounts';
import { exportLink, exportZip } from './export';

/** `holders` runs from the lowest module to the highest. Erasing goes the other way, as the references do. */
export function privacyModule(holders: PersonalData[]): Module {
  return {
    endpoints: [
      writeDirect(contract.privacy.exportLink, async (ctx, { viewer, body }) => {
        await confirmPassword(ctx, viewer.id, body.password ?? '', 'password');
        return exportLink(ctx, viewer);
      }),
      read(contract.privacy.export, (ctx, { params }) => exportZip(ctx, holders, params.token)),

      writeDirect(contract.privacy.deleteAccount, async (ctx, { viewer, body }) => {
        await confirmPassword(ctx, viewer.id, body.password ?? '', 'password');
        await transact(ctx, (tx) =>
          deleteUser(tx, viewer.id, async () => {
            for (const holder of holders.toReversed()) await holder.erase(tx, viewer.id);
          }),
        );
        return ok();
      }),
    ],
  };
}
