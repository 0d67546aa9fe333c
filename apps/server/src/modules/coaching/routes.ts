import { contract } from '@fieldday/core';
import { wholeList } from '../../platform/db/paging';
import { ok, read, write, writeDirect } from '../../platform/http/endpoint';
import { linkOf, requireClient, setCheckInDay } from '../coach-links';
import { checkIn, deleteCheckIn, listCheckIns, replyToCheckIn } from './check-ins';
import { getClient, listClients, reviewWeek } from './dashboard';
import { deleteDiet, listTemplates, saveTemplate, setDiet } from './diets';
import { createInvite, inviteMany, listInvites, previewInvite, redeemInvite, revokeInvite } from './invites';
import { addNote, deleteNote, editNote, listNotes } from './notes';
import { deleteCoachProfile, loadCoaches, saveCoachProfile } from './profiles';
import { assignProgramme, deleteProgramme, listProgrammes, saveProgramme } from './programmes';
import { endCoaching, getMyCoach, leaveCoach } from './relationship';
import { addTask, deleteTask, getClientRoutine, getRoutine, tick } from './routine';

const { coaching, programmes, followUps } = contract;

export const endpoints = [
  write(coaching.invite, (tx, { viewer, body }) => createInvite(tx, viewer.id, body.label)),
  write(coaching.inviteMany, (tx, { viewer, body }) =>
    inviteMany(tx, viewer.id, body.people).then(wholeList),
  ),
  read(coaching.invites, (ctx, { viewer }) => listInvites(ctx, viewer.id).then(wholeList)),
  write(coaching.revokeInvite, (tx, { viewer, params }) => revokeInvite(tx, viewer.id, params.id).then(ok)),
  writeDirect(coaching.previewInvite, (ctx, { viewer, address, body }) =>
    previewInvite(ctx, { ...body, viewerId: viewer.id, address }),
  ),
  writeDirect(coaching.redeem, (ctx, { viewer, address, body }) =>
    redeemInvite(ctx, { ...body, viewerId: viewer.id, address }),
  ),

  read(coaching.clients, (ctx, { viewer }) => listClients(ctx, viewer.id).then(wholeList)),
  read(coaching.week, (ctx, { viewer, query }) => reviewWeek(ctx, viewer.id, query.from).then(wholeList)),
  read(coaching.client, (ctx, { viewer, params }) => getClient(ctx, viewer.id, params.id)),
  write(coaching.editClient, async (tx, { viewer, params, body }) => {
    await setCheckInDay(tx, (await requireClient(tx, viewer.id, params.id, 'write')).id, body.checkInWeekday);
    return getClient(tx, viewer.id, params.id);
  }),
  write(coaching.endClient, (tx, { viewer, params }) =>
    endCoaching(tx, viewer.id, params.id, viewer.id).then(ok),
  ),
  write(coaching.leaveCoach, (tx, { viewer }) => leaveCoach(tx, viewer.id).then(ok)),

  read(coaching.notes, (ctx, { viewer, params }) => listNotes(ctx, viewer.id, params.id).then(wholeList)),
  write(coaching.addNote, (tx, { viewer, params, body }) => addNote(tx, viewer.id, params.id, body.text)),
  write(coaching.editNote, (tx, { viewer, params, body }) => editNote(tx, viewer.id, params.id, body.text)),
  write(coaching.deleteNote, (tx, { viewer, params }) => deleteNote(tx, viewer.id, params.id).then(ok)),

  read(coaching.profile, async (ctx, { viewer, params }) => ({
    profile: (await loadCoaches(ctx, viewer.id, [params.id]))[0] ?? null,
  })),
  write(coaching.saveProfile, (tx, { viewer, body }) => saveCoachProfile(tx, viewer.id, body)),
  write(coaching.deleteProfile, (tx, { viewer }) => deleteCoachProfile(tx, viewer.id).then(ok)),

  read(programmes.list, (ctx, { viewer }) => listProgrammes(ctx, viewer.id).then(wholeList)),
  write(programmes.create, (tx, { viewer, body }) => saveProgramme(tx, viewer.id, body)),
  write(programmes.edit, (tx, { viewer, params, body }) => saveProgramme(tx, viewer.id, body, params.id)),
  write(programmes.delete, (tx, { viewer, params }) => deleteProgramme(tx, viewer.id, params.id).then(ok)),
  write(programmes.assign, (tx, { viewer, params, body }) => assignProgramme(tx, viewer.id, params.id, body)),

  read(followUps.mine, async (ctx, { viewer }) => {
    const link = await linkOf(ctx, viewer.id);
    const coach = link && (await getMyCoach(ctx, viewer.id));
    return { coaching: link && coach ? { ...coach, ...(await getRoutine(ctx, link)) } : null };
  }),
  read(followUps.routine, (ctx, { viewer, params }) => getClientRoutine(ctx, viewer.id, params.id)),
  write(followUps.tick, (tx, { viewer, params, body }) => tick(tx, viewer.id, params, body.done).then(ok)),
  write(followUps.setDiet, (tx, { viewer, params, body }) => setDiet(tx, viewer.id, params.id, body)),
  read(followUps.dietTemplates, (ctx, { viewer }) => listTemplates(ctx, viewer.id).then(wholeList)),
  write(followUps.saveDietTemplate, (tx, { viewer, body }) => saveTemplate(tx, viewer.id, body)),
  write(followUps.deleteDiet, (tx, { viewer, params }) => deleteDiet(tx, viewer.id, params.id).then(ok)),
  write(followUps.addTask, async (tx, { viewer, params, body: { alsoFor, ...task } }) => {
    for (const id of alsoFor) if (id !== params.id) await addTask(tx, viewer.id, id, task);
    return addTask(tx, viewer.id, params.id, task);
  }),
  write(followUps.deleteTask, (tx, { viewer, params }) => deleteTask(tx, viewer.id, params.id).then(ok)),
  write(followUps.checkIn, (tx, { viewer, body }) => checkIn(tx, viewer.id, body)),
  read(followUps.checkIns, (ctx, { viewer, query }) => listCheckIns(ctx, viewer.id, query)),
  write(followUps.deleteCheckIn, (tx, { viewer, params }) =>
    deleteCheckIn(tx, viewer.id, params.id).then(ok),
  ),
  write(followUps.reply, (tx, { viewer, params, body }) =>
    replyToCheckIn(tx, viewer.id, params.id, body.text),
  ),
];
