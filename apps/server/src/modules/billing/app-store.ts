import { type Ctx, transact } from '../../platform/context';
import type { AppStoreConfig } from '../../platform/store-config';
import { readNotification, readTransaction } from './apple-verifier';
import { invalidReceipt, storeOff } from './refusals';
import { recordStatement } from './statements';

function appStoreOf({ config }: Ctx): AppStoreConfig {
  if (!config.appStore) throw storeOff('the App Store');
  return config.appStore;
}

export async function claimAppStorePurchase(ctx: Ctx, userId: string, receipt: string): Promise<void> {
  const statement = await readTransaction(ctx, appStoreOf(ctx), receipt);
  if (!statement) throw invalidReceipt();
  await transact(ctx, (tx) => recordStatement(tx, statement, userId));
}

export async function hearAppStore(ctx: Ctx, signedPayload: string): Promise<void> {
  const statement = await readNotification(ctx, appStoreOf(ctx), signedPayload);
  if (statement) await transact(ctx, (tx) => recordStatement(tx, statement));
}
