import { notFound, type Proof } from '@fieldday/core';
import { type Ctx, transact } from '../../platform/context';
import type { Viewer } from '../../platform/http/endpoint';
import { confirmFirstFactor } from './identity';
import { endAllSessions, endSession, holderOfSession } from './sessions';

export async function signOutDevice(
  ctx: Ctx,
  viewer: Viewer,
  sessionId: string,
  proof: Proof,
): Promise<void> {
  if ((await holderOfSession(ctx, sessionId)) !== viewer.id) throw notFound('device');
  await confirmFirstFactor(ctx, viewer, proof);
  await transact(ctx, (tx) => endSession(tx, viewer.id, sessionId));
}

export async function signOutOtherDevices(ctx: Ctx, viewer: Viewer, proof: Proof): Promise<void> {
  await confirmFirstFactor(ctx, viewer, proof);
  await transact(ctx, (tx) => endAllSessions(tx, viewer.id, viewer.sessionId));
}
