import { conflict } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { issueCode, issueToken } from './one-time-tokens';

// Each job makes its own token, so that no secret waits in the queue.

export function requireMail(ctx: Ctx): void {
  if (!ctx.mailer) throw conflict('mail_off', "This server can't send mail. Ask whoever runs it for help.");
}

async function addressOf({ db }: Ctx, userId: string): Promise<string | null | undefined> {
  return (await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst())?.email;
}

export const mailVerificationLink: Job<{ userId: string }> = {
  name: 'mail-verification-link',
  async run(ctx, { userId }) {
    const to = await addressOf(ctx, userId);
    if (!to) return;
    const link = `${ctx.config.publicUrl}/app/verify-email/${await issueToken(ctx, 'verify-email', userId)}`;
    await ctx.mailer?.send({
      to,
      subject: 'Verify your address for Fieldday',
      text: `Open this link to verify that this address is yours:\n\n${link}\n\nIt works for seven days. If you didn't sign up for Fieldday, ignore this mail.`,
    });
  },
};

export const mailResetLink: Job<{ email: string }> = {
  name: 'mail-reset-link',
  async run(ctx, { email }) {
    const user = await ctx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (!user) return;
    const link = `${ctx.config.publicUrl}/app/reset-password/${await issueToken(ctx, 'reset-password', user.id)}`;
    await ctx.mailer?.send({
      to: email,
      subject: 'Set a new Fieldday password',
      text: `Open this link to set a new password:\n\n${link}\n\nIt works once, for an hour. If you didn't ask for it, ignore this mail: your password stays as it is.`,
    });
  },
};

export const mailPasswordChanged: Job<{ userId: string }> = {
  name: 'mail-password-changed',
  async run(ctx, { userId }) {
    const to = await addressOf(ctx, userId);
    if (!to) return;
    await ctx.mailer?.send({
      to,
      subject: 'Your Fieldday password was changed',
      text: `Your password was just changed, and your other devices were signed out.\n\nIf that wasn't you, set a new one now:\n\n${ctx.config.publicUrl}/app/forgot-password`,
    });
  },
};

export const mailCode: Job<{ userId: string; sessionId: string }> = {
  name: 'mail-code',
  async run(ctx, { userId, sessionId }) {
    const to = await addressOf(ctx, userId);
    if (!to) return;
    await ctx.mailer?.send({
      to,
      subject: 'Your Fieldday code',
      text: `Enter this code to confirm that it's you:\n\n${await issueCode(ctx, userId, sessionId)}\n\nIt works once, for ten minutes. If you didn't ask for it, someone else is signed in as you. Sign them out here:\n\n${ctx.config.publicUrl}/app/settings/devices`,
    });
  },
};

export const mailFactorChanged: Job<{ userId: string; isOn: boolean }> = {
  name: 'mail-second-factor-changed',
  async run(ctx, { userId, isOn }) {
    const to = await addressOf(ctx, userId);
    if (!to) return;
    const state = isOn ? 'on' : 'off';
    await ctx.mailer?.send({
      to,
      subject: `Two-step sign-in is ${state} for Fieldday`,
      text: `Two-step sign-in was just turned ${state}, and your other devices were signed out.\n\nIf that wasn't you, tell whoever runs this service at once:\n\n${ctx.config.publicUrl}/app/legal/contact`,
    });
  },
};

export const mailSignedIn: Job<{ userId: string; deviceName: string; at: string }> = {
  name: 'mail-signed-in',
  async run(ctx, { userId, deviceName, at }) {
    const to = await addressOf(ctx, userId);
    if (!to) return;
    await ctx.mailer?.send({
      to,
      subject: 'A new sign-in to Fieldday',
      text: `A device that calls itself “${deviceName}” signed in to your account on ${new Date(at).toUTCString()}.\n\nIf that wasn't you, set a new password now, which signs out every device:\n\n${ctx.config.publicUrl}/app/forgot-password`,
    });
  },
};
