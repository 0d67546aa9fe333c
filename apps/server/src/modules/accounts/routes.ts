import { contract } from '@fieldday/core';
import { type Endpoint, ok, read, write, writeDirect } from '../../platform/http/endpoint';
import { issueAppleNonce, signInWithApple } from './apple';
import { block, listBlocked, unblock } from './blocks';
import { signOutDevice, signOutOtherDevices } from './devices';
import type { AccountEffects, AccountPlans } from './effects';
import { approve, endFollow, follow, listFollows, listRequests } from './follows';
import { requestMailedCode } from './identity';
import { changePassword, requestPasswordReset, resetPassword } from './password-change';
import { getMe, getProfile, saveProfile, saveSettings } from './profiles';
import {
  disableSecondFactor,
  enableSecondFactor,
  enterCode,
  renewRecoveryCodes,
  startSecondFactor,
} from './second-factor';
import { endSession, listSessions } from './sessions';
import { signIn, signUp } from './sign-in';
import { resendVerification, verifyEmail } from './verification';

const { auth, people, follows } = contract;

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
  writeDirect(auth.endSession, (ctx, { viewer, params, body }) =>
    signOutDevice(ctx, viewer, params.id, body).then(ok),
  ),
  writeDirect(auth.endOtherSessions, (ctx, { viewer, body }) =>
    signOutOtherDevices(ctx, viewer, body).then(ok),
  ),
  write(auth.mailCode, (tx, { viewer }) => requestMailedCode(tx, viewer).then(ok)),
  writeDirect(auth.startSecondFactor, (ctx, { viewer, body }) => startSecondFactor(ctx, viewer, body)),
  writeDirect(auth.enableSecondFactor, (ctx, { viewer, body }) => enableSecondFactor(ctx, viewer, body.code)),
  writeDirect(auth.renewRecoveryCodes, (ctx, { viewer, body }) => renewRecoveryCodes(ctx, viewer, body)),
  writeDirect(auth.disableSecondFactor, (ctx, { viewer, body }) =>
    disableSecondFactor(ctx, viewer, body).then(ok),
  ),
  writeDirect(auth.enterCode, (ctx, { viewer, body }) => enterCode(ctx, viewer, body.code).then(ok)),
];

export const peopleEndpoints = (effects: AccountEffects & AccountPlans): Endpoint[] => [
  read(people.me, (ctx, { viewer }) => getMe(ctx, viewer.id, effects)),
  write(people.saveProfile, (tx, { viewer, body }) => saveProfile(tx, viewer.id, body, effects)),
  read(people.get, (ctx, { viewer, params }) => getProfile(ctx, viewer.id, params.id)),
  write(people.block, (tx, { viewer, params }) => block(tx, viewer.id, params.id, effects).then(ok)),
  write(people.unblock, (tx, { viewer, params }) => unblock(tx, viewer.id, params.id).then(ok)),
  write(people.saveSettings, (tx, { viewer, body }) => saveSettings(tx, viewer.id, body, effects)),
  write(follows.follow, (tx, { viewer, params }) =>
    follow(tx, viewer.id, params.id, effects).then(() => getProfile(tx, viewer.id, params.id)),
  ),
  write(follows.unfollow, (tx, { viewer, params }) =>
    endFollow(tx, viewer.id, params.id).then(() => getProfile(tx, viewer.id, params.id)),
  ),
  write(follows.approve, (tx, { viewer, params }) => approve(tx, effects, viewer.id, params.id).then(ok)),
  write(follows.remove, (tx, { viewer, params }) => endFollow(tx, params.id, viewer.id).then(ok)),
  read(follows.followers, (ctx, { viewer, params, query }) =>
    listFollows(ctx, viewer.id, params.id, 'followers', query),
  ),
  read(follows.following, (ctx, { viewer, params, query }) =>
    listFollows(ctx, viewer.id, params.id, 'following', query),
  ),
  read(follows.requests, (ctx, { viewer, query }) => listRequests(ctx, viewer.id, query)),
  read(people.blocked, (ctx, { viewer, query }) => listBlocked(ctx, viewer.id, query)),
];
