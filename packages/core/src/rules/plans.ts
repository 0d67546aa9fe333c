import { ApiError } from '../errors';

export const PLAN_NAMES = { pro: 'Pro', club: 'Club' } as const;

export type Plan = keyof typeof PLAN_NAMES;

export type PlanAccess = 'full' | 'read_only' | 'none';

/** What was made under a plan stays readable after it ends. `expiresAt` is null for a plan that was never held. */
export function planAccess(expiresAt: Date | string | null | undefined, now: Date): PlanAccess {
  if (!expiresAt) return 'none';
  return new Date(expiresAt) > now ? 'full' : 'read_only';
}

export const planRequired = (plan: Plan): ApiError =>
  new ApiError(403, 'plan_required', `This needs a running ${PLAN_NAMES[plan]} plan.`);
