import { z } from 'zod';
import { byId, done, email, line, listOf, paging, time, token } from './fields';
import { route } from './route';

const anyPassword = z.string().min(1, 'Enter your password.').max(256, 'Use at most 256 characters.');
const newPassword = z.string().min(8, 'Use at least 8 characters.').max(256, 'Use at most 256 characters.');
const deviceName = line(1, 60).optional();

const typedCode = z.string().max(60, 'Use at most 60 characters.');
const code = typedCode
  .optional()
  .describe('From the authenticator app, or a recovery code. Needed where two-step sign-in is on');
const givenCode = z.object({ code: typedCode.min(1, 'Enter the code.') });

const firstFactor = z.object({
  password: z.string().max(256).optional().describe('Needed where the account has one'),
  mailedCode: typedCode.optional().describe('For an account without a password'),
  appleToken: z.string().max(4096).optional().describe('A new identity token, in place of the mailed code'),
});

/** What shows that the owner is asking, and not just someone with their token. */
export const proof = firstFactor.extend({ code });

export type Proof = z.output<typeof proof>;

const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });

const signedIn = z.object({ token: z.string(), userId: z.string() });

export type SignedIn = z.output<typeof signedIn>;

const session = z.object({
  id: z.string(),
  deviceName: z.string(),
  createdAt: time,
  lastSeenAt: time,
  current: z.boolean(),
});

export type Session = z.output<typeof session>;

export const auth = {
  signUp: route({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account',
    access: 'public',
    body: z.object({ email, password: newPassword, deviceName }),
    reply: signedIn,
    secret: true,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with an email address and password',
    access: 'public',
    body: z.object({ email, password: anyPassword, code, deviceName }),
    reply: signedIn,
    secret: true,
  }),
  appleNonce: route({
    method: 'POST',
    path: '/auth/apple/nonce',
    summary: 'Get a single-use nonce for Sign in with Apple',
    access: 'public',
    reply: z.object({ nonce: z.string() }),
    secret: true,
  }),
  appleSignIn: route({
    method: 'POST',
    path: '/auth/apple',
    summary: "Sign in or up with Apple's identity token",
    access: 'public',
    body: z.object({
      identityToken: z.string().max(4096),
      authorizationCode: z.string().max(512).optional(),
      code,
      deviceName,
    }),
    reply: signedIn,
    secret: true,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the token of this request',
    access: 'account',
    reply: done,
  }),
  forgotPassword: route({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a reset link, if the address has an account',
    access: 'public',
    body: z.object({ email }),
    reply: done,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with a mailed link, and sign out every other device',
    access: 'public',
    body: z.object({ token, password: newPassword, code, deviceName }),
    reply: signedIn,
    secret: true,
  }),
  changePassword: route({
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change the password, and sign out every other device',
    access: 'account',
    body: z.object({ currentPassword: anyPassword, password: newPassword, code }),
    reply: done,
    secret: true,
  }),
  sendVerification: route({
    method: 'POST',
    path: '/auth/send-verification',
    summary: 'Mail the verification link again',
    access: 'account',
    reply: done,
  }),
  verifyEmail: route({
    method: 'POST',
    path: '/auth/verify-email',
    summary: 'Verify an address with a mailed link',
    access: 'public',
    body: z.object({ token }),
    reply: done,
    secret: true,
  }),
  sessions: route({
    method: 'GET',
    path: '/me/sessions',
    summary: 'Signed-in devices, newest first',
    access: 'account',
    query: z.object(paging),
    reply: listOf(session),
  }),
  endSession: route({
    method: 'POST',
    path: '/me/sessions/:id/end',
    summary: 'Sign out one device',
    access: 'account',
    params: byId,
    body: firstFactor,
    reply: done,
    secret: true,
  }),
  endOtherSessions: route({
    method: 'POST',
    path: '/me/sessions/end-others',
    summary: 'Sign out every other device',
    access: 'account',
    body: firstFactor,
    reply: done,
    secret: true,
  }),
  mailCode: route({
    method: 'POST',
    path: '/auth/mail-code',
    summary: 'Mail a code that stands in for the password of an account without one, once and on this device',
    access: 'account',
    reply: done,
  }),
  startSecondFactor: route({
    method: 'POST',
    path: '/me/second-factor/start',
    summary: 'Get the key for an authenticator app',
    access: 'account',
    body: firstFactor,
    reply: z.object({ key: z.string(), uri: z.string() }),
    secret: true,
  }),
  enableSecondFactor: route({
    method: 'POST',
    path: '/me/second-factor/enable',
    summary: "Turn on two-step sign-in with the app's first code, and sign out every other device",
    access: 'account',
    body: givenCode,
    reply: recoveryCodes,
    secret: true,
  }),
  renewRecoveryCodes: route({
    method: 'POST',
    path: '/me/second-factor/recovery-codes',
    summary: 'Replace the recovery codes',
    access: 'account',
    body: proof,
    reply: recoveryCodes,
    secret: true,
  }),
  disableSecondFactor: route({
    method: 'POST',
    path: '/me/second-factor/disable',
    summary: 'Turn off two-step sign-in, and sign out every other device',
    access: 'account',
    body: proof,
    reply: done,
    secret: true,
  }),
  enterCode: route({
    method: 'POST',
    path: '/auth/code',
    summary: "Give a code, which opens the moderators' routes to this device for 12 hours",
    access: 'account',
    body: givenCode,
    reply: done,
    secret: true,
  }),
};
