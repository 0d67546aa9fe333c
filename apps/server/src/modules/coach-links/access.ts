import { forbidden, notFound } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { requirePlan } from '../billing';
import { findLink } from './links';

/** Whether the viewer may see someone's training: it is their own, or their client's. */
export async function mayFollow(ctx: Ctx, viewerId: string, userId: string): Promise<boolean> {
  return viewerId === userId || (await findLink(ctx, viewerId, userId, 'read')) !== undefined;
}

/** Whose training a request is about. A coach whose plan has ended can still read it. */
export async function athleteFor(
  ctx: Ctx,
  viewerId: string,
  userId: string | undefined,
  need: 'read' | 'write' = 'read',
): Promise<string> {
  if (userId === undefined || userId === viewerId) return viewerId;
  if (!(await findLink(ctx, viewerId, userId, need)))
    throw need === 'read' ? notFound('client') : forbidden();
  await requirePlan(ctx, viewerId, 'pro', need);
  return userId;
}
