import { contract } from '@fieldday/core';
import { transact } from '../../platform/context';
import { ok, read, writeDirect } from '../../platform/http/endpoint';
import type { Module, PersonalData } from '../../platform/module';
import { type Limit, throttle } from '../../platform/throttle';
import { confirmPassword, deleteUser } from '../accounts';

const EXPORTS: Limit = { name: 'exports', max: 10, minutes: 60 };

/** `holders` runs from the lowest module to the highest. Erasing goes the other way, as the references do. */
export function privacyModule(holders: PersonalData[]): Module {
  return {
    endpoints: [
      read(contract.privacy.export, async (ctx, { viewer }) => {
        await throttle(ctx, EXPORTS, viewer.id);
        const data = { exportedAt: ctx.now };
        for (const holder of holders) Object.assign(data, await holder.export(ctx, viewer.id));
        return {
          content: JSON.stringify(data, null, 2),
          headers: { 'content-disposition': 'attachment; filename="fieldday.json"' },
        };
      }),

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
