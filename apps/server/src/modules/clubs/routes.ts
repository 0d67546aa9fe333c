import { type Club, contract } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { wholeList } from '../../platform/db/paging';
import { type Endpoint, ok, read, write } from '../../platform/http/endpoint';
import { getThread } from '../chat';
import { lockClub, requireRole } from './access';
import type { ClubEffects } from './effects';
import { inviteLink, joinClub, leaveClub, revokeInviteLink } from './joining';
import { addMember, deleteMember, editMember, listMembers } from './members';
import { createClub, deleteClub, editClub, handOver, setFollowing } from './profile';
import { getClub, listMyClubs, searchClubs } from './queries';
import { addTeam, deleteTeam, openTeamChat, renameTeam } from './teams';

const { clubs } = contract;

/** Each change to a club answers with the club as it then stands. */
function thenShow<Body>(change: (tx: Tx, viewerId: string, clubId: string, body: Body) => Promise<void>) {
  return async (
    tx: Tx,
    { viewer, params, body }: { viewer: { id: string }; params: { id: string }; body: Body },
  ): Promise<Club> => {
    await change(tx, viewer.id, params.id, body);
    return getClub(tx, viewer.id, params.id);
  };
}

export const endpoints = (effects: ClubEffects): Endpoint[] => [
  read(clubs.get, (ctx, { viewer, params }) => getClub(ctx, viewer.id, params.id)),
  read(clubs.mine, (ctx, { viewer }) => listMyClubs(ctx, viewer.id).then(wholeList)),
  read(clubs.search, (ctx, { viewer, query: { q, lat, lng } }) =>
    searchClubs(ctx, viewer.id, q, lat === undefined || lng === undefined ? undefined : { lat, lng }).then(
      wholeList,
    ),
  ),
  write(clubs.create, async (tx, { viewer, body }) =>
    getClub(tx, viewer.id, await createClub(tx, viewer.id, body)),
  ),
  write(clubs.edit, thenShow(editClub)),
  write(
    clubs.follow,
    thenShow((tx, viewerId, id) => setFollowing(tx, viewerId, id, true)),
  ),
  write(
    clubs.unfollow,
    thenShow((tx, viewerId, id) => setFollowing(tx, viewerId, id, false)),
  ),
  write(
    clubs.join,
    thenShow((tx, viewerId, id, body) => joinClub(tx, effects, viewerId, id, body)),
  ),
  write(
    clubs.leave,
    thenShow((tx, viewerId, id) => leaveClub(tx, effects, viewerId, id)),
  ),
  write(
    clubs.handOver,
    thenShow((tx, viewerId, id, body) => handOver(tx, effects, viewerId, id, body.memberId)),
  ),
  write(clubs.delete, async (tx, { viewer, params }) => {
    requireRole(await lockClub(tx, viewer.id, params.id), 'owner');
    return deleteClub(tx, effects, params.id).then(ok);
  }),
  write(clubs.inviteLink, async (tx, { viewer, params }) => ({
    url: await inviteLink(tx, viewer.id, params.id),
  })),
  write(clubs.revokeInviteLink, (tx, { viewer, params }) =>
    revokeInviteLink(tx, viewer.id, params.id).then(ok),
  ),

  read(clubs.members, (ctx, { viewer, params, query }) => listMembers(ctx, viewer.id, params.id, query)),
  write(clubs.addMember, (tx, { viewer, params, body }) => addMember(tx, viewer.id, params.id, body)),
  write(clubs.editMember, (tx, { viewer, params, body }) =>
    editMember(tx, effects, viewer.id, params.id, body),
  ),
  write(clubs.deleteMember, (tx, { viewer, params }) =>
    deleteMember(tx, effects, viewer.id, params.id).then(ok),
  ),

  write(clubs.addTeam, (tx, { viewer, params, body }) => addTeam(tx, viewer.id, params.id, body.name)),
  write(clubs.renameTeam, (tx, { viewer, params, body }) =>
    renameTeam(tx, viewer.id, params.id, body.name).then(ok),
  ),
  write(clubs.deleteTeam, (tx, { viewer, params }) => deleteTeam(tx, effects, viewer.id, params.id).then(ok)),
  write(clubs.teamChat, async (tx, { viewer, params }) =>
    getThread(tx, viewer.id, await openTeamChat(tx, viewer.id, params.id)),
  ),
];
