import { type CoachNote, notFound } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { requireClient } from '../coach-links';

const NOTES: Limit = { name: 'notes', max: 300, minutes: 60 };

const present = ({ id, text, createdAt }: { id: string; text: string; createdAt: Date }): CoachNote => ({
  id,
  text,
  createdAt: createdAt.toISOString(),
});

export async function listNotes(ctx: Ctx, coachId: string, clientId: string): Promise<CoachNote[]> {
  await requireClient(ctx, coachId, clientId, 'read');
  const notes = await ctx.db
    .selectFrom('coachNotes')
    .selectAll()
    .where('coachId', '=', coachId)
    .where('clientId', '=', clientId)
    .orderBy('id', 'desc')
    .execute();
  return notes.map(present);
}

export async function addNote(tx: Tx, coachId: string, clientId: string, text: string): Promise<CoachNote> {
  await requireClient(tx, coachId, clientId, 'write');
  await throttle(tx, NOTES, coachId);
  const note = { id: uuid(), coachId, clientId, text, createdAt: tx.now };
  await tx.db.insertInto('coachNotes').values(note).execute();
  return present(note);
}

async function requireNote(tx: Tx, coachId: string, id: string): Promise<CoachNote> {
  const note = await tx.db
    .selectFrom('coachNotes')
    .selectAll()
    .where('id', '=', id)
    .where('coachId', '=', coachId)
    .executeTakeFirst();
  if (!note) throw notFound('note');
  await requireClient(tx, coachId, note.clientId, 'write');
  return present(note);
}

export async function editNote(tx: Tx, coachId: string, id: string, text: string): Promise<CoachNote> {
  const note = await requireNote(tx, coachId, id);
  await tx.db.updateTable('coachNotes').set({ text }).where('id', '=', id).execute();
  return { ...note, text };
}

export async function deleteNote(tx: Tx, coachId: string, id: string): Promise<void> {
  await requireNote(tx, coachId, id);
  await tx.db.deleteFrom('coachNotes').where('id', '=', id).execute();
}
