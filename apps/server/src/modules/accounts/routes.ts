import { contract } from '@fieldday/core';
import { type Endpoint, OK, read, write, writeDirect } from '../../platform/http/endpoint';
import { issueAppleNonce, signInWithApple } from './apple';
import { type BlockEffects, block, listBlocked, unblock } from './blocks';
import { changePassword, requestPasswordReset, resetPassword } from './password-change';
import { getMe, getProfile, saveProfile } from './profiles';
import { endSession, listSessions } from './sessions';
import { signIn, signUp } from './sign-in';
import { resendVerification, verifyEmail } from './verification';

const { auth, people } = contract;
const ok = (): typeof OK => OK;

export const authEndpoints = [
  writeDirect(auth.signUp, (ctx, { body, address }) => signUp(ctx, body, address)),
  writeDirect(auth.signIn, (ctx, { body, address }) => signIn(ctx, body, address)),
  writeDirect(auth.appleNonce, (ctx, { address }) => issueAppleNonce(ctx, address)),
  writeDirect(auth.appleSignIn, (ctx, { body }) => signInWithApple(ctx, body)),
  write(auth.signOut, (tx, { viewer }) => endSession(tx, viewer.id, viewer.sessionId).then(ok)),
  write(auth.forgotPassword, (tx, { body, address }) =>
    requestPasswordReset(tx, body.email, address).then(ok),
  ),
  writeDirect(auth.resetPassword, (ctx, { body, address }) => resetPassword(ctx, body, address)),
  writeDirect(auth.changePassword, (ctx, { viewer, body }) => changePassword(ctx, viewer, body).then(ok)),
  write(auth.sendVerification, (tx, { viewer }) => resendVerification(tx, viewer.id).then(ok)),
  write(auth.verifyEmail, (tx, { body }) => verifyEmail(tx, body.token).then(ok)),
  read(auth.sessions, (ctx, { viewer, query }) => listSessions(ctx, viewer, query)),
  write(auth.endSession, (tx, { viewer, params }) => endSession(tx, viewer.id, params.id).then(ok)),
];

export const peopleEndpoints = (effects: BlockEffects): Endpoint[] => [
  read(people.me, (ctx, { viewer }) => getMe(ctx, viewer.id)),
  write(people.saveProfile, (tx, { viewer, body }) => saveProfile(tx, viewer.id, body)),
  read(people.get, (ctx, { viewer, params }) => getProfile(ctx, viewer.id, params.id)),
  write(people.block, (tx, { viewer, params }) => block(tx, viewer.id, params.id, effects).then(ok)),
  write(people.unblock, (tx, { viewer, params }) => unblock(tx, viewer.id, params.id).then(ok)),
  read(people.blocked, (ctx, { viewer, query }) => listBlocked(ctx, viewer.id, query)),
];
