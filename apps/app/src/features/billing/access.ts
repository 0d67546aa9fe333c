import { type Plan, type PlanAccess, planAccess } from '@fieldday/core';
import { useMe } from '@/data/account';

/** An account that an earlier version cached has no plans. */
export const usePlanExpiry = (plan: Plan): string | null => useMe().data?.plans?.[plan] ?? null;

export const usePlanAccess = (plan: Plan): PlanAccess => planAccess(usePlanExpiry(plan), new Date());
