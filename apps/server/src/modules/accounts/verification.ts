import type { Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { mailVerificationLink, requireMail } from './mails';
import { spendMailedLink } from './one-time-tokens';

const VERIFICATION_MAILS: Limit = { name: 'verification mails', max: 5, minutes: 60 };

export async function resendVerification(tx: Tx, userId: string): Promise<void> {
  requireMail(tx);
  await throttle(tx, VERIFICATION_MAILS, userId);
  await tx.jobs.enqueue(tx, mailVerificationLink, { userId });
}

export async function verifyEmail(tx: Tx, token: string): Promise<void> {
  await spendMailedLink(tx, 'verify-email', token);
}
