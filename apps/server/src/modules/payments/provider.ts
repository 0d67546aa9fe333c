import type { TestCard } from '@fieldday/core';
import type { Selectable } from 'kysely';
import type { Ctx } from '../../platform/context';
import type { Payments } from '../../platform/db/tables.generated';

export type Payment = Selectable<Payments>;

export interface Outcome {
  /** `failed` promises that it can no longer be paid. */
  state: 'open' | 'paid' | 'failed' | 'refunded';
  /** The provider's own id, and the page on which the buyer pays. */
  ref?: string;
  url?: string | null;
  /** Why it failed, for the buyer. */
  reason?: string;
}

/** Each call is safe to repeat, and throws when the answer is not known. None is made inside a transaction. */
export interface PaymentProvider {
  charge(ctx: Ctx, payment: Payment, card: TestCard | undefined): Promise<Outcome>;
  look(ctx: Ctx, payment: Payment): Promise<Outcome>;
  /** Stops it from being paid, unless it already is, or a bank is working on it. */
  abandon(ctx: Ctx, payment: Payment): Promise<Outcome>;
  refund(ctx: Ctx, payment: Payment): Promise<Outcome>;
}
