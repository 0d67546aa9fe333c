import { type CoachNote, contract } from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Column } from '@/ui/layout';
import { List, ListRow } from '@/ui/list';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { ProAction } from './pro-action';

const { coaching } = contract;

function NoteSheet({
  clientId,
  note,
  onClose,
}: {
  clientId: string;
  note: CoachNote | undefined;
  onClose(): void;
}): ReactNode {
  const form = useFormOf(coaching.addNote.body, { text: note?.text ?? '' });
  const [idempotencyKey] = useState(randomUUID);
  const params = { id: note?.id ?? clientId };
  const remove = useDeletion('Delete this note?', "It can't be brought back.", async () => {
    await api(coaching.deleteNote, { params });
    await refreshed(coaching.notes);
    onClose();
  });
  return (
    <FormSheet
      title={note ? 'Edit note' : 'New note'}
      onClose={onClose}
      form={form}
      action="Save note"
      save={(body) =>
        api(note ? coaching.editNote : coaching.addNote, { params, body, idempotencyKey }).then(() =>
          refreshed(coaching.notes),
        )
      }
    >
      <TextField
        form={form}
        name="text"
        label="Note"
        hint="Only you see it."
        multiline
        autoFocus
        style={{ minHeight: 180 }}
      />
      {note && <Button kind="danger" label="Delete note" onPress={remove.run} />}
    </FormSheet>
  );
}

export function NotesTab({ clientId }: { clientId: string }): ReactNode {
  const format = useFormat();
  const [editing, setEditing] = useState<{ note?: CoachNote }>();
  return (
    <>
      <List
        reading
        source={useList(coaching.notes, { params: { id: clientId } })}
        row={(note) => (
          <ListRow onPress={() => setEditing({ note })}>
            <Column fill>
              <Text variant="small" color="quiet">
                {format.moment(note.createdAt)}
              </Text>
              <Text>{note.text}</Text>
            </Column>
          </ListRow>
        )}
        empty={
          <Empty
            icon="lock"
            title="No notes yet"
            text="Injuries, preferences, what you agreed. Your client never sees them."
          />
        }
      />
      <ProAction icon="plus" label="Add a note" onPress={() => setEditing({})} />
      {editing && <NoteSheet clientId={clientId} note={editing.note} onClose={() => setEditing(undefined)} />}
    </>
  );
}
