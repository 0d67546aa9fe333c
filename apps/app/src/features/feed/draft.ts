import { randomUUID } from 'expo-crypto';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { useSession } from '@/data/session';
import type { Attachment } from '@/features/uploads';
import { deviceStore } from '@/platform/device-store';
import type { Words } from './mentions';

/** Stored on the device: a later version must go on reading this shape. */
export interface PostDraft extends Words {
  /** Its Idempotency-Key. */
  id: string;
  mood: string | null;
  attachments: Attachment[];
  /** For a club's post. */
  club?: ClubChoices;
}

export interface ClubChoices {
  membersOnly: boolean;
  pinned: boolean;
  poll?: { options: string[]; multiple: boolean } | undefined;
}

const keyOf = (userId: string | undefined, clubId?: string): string =>
  `post-draft:${userId}${clubId ? `:${clubId}` : ''}`;

export const blankPost = (): PostDraft => ({
  id: randomUUID(),
  text: '',
  mentionIds: [],
  mood: null,
  attachments: [],
});

export const forgetPostDraft = (userId: string | undefined, clubId?: string): Promise<void> =>
  deviceStore.removeItem(keyOf(userId, clubId));

const interrupted = (file: Attachment): Attachment =>
  file.uploaded ? file : { ...file, error: file.error ?? "It wasn't uploaded." };

/** The account's unposted post, or the one it is writing for a club, kept through every change. Undefined until it is read. */
export function usePostDraft(
  clubId?: string,
): [PostDraft | undefined, Dispatch<SetStateAction<PostDraft | undefined>>] {
  const [userId] = useState(() => useSession.getState().session?.userId);
  const [draft, setDraft] = useState<PostDraft>();
  useEffect(() => {
    void deviceStore.getItem(keyOf(userId, clubId)).then((stored) => {
      const kept = stored ? (JSON.parse(stored) as PostDraft) : blankPost();
      setDraft({ ...kept, attachments: kept.attachments.map(interrupted) });
    });
  }, [userId, clubId]);
  useEffect(() => {
    if (draft) void deviceStore.setItem(keyOf(userId, clubId), JSON.stringify(draft));
  }, [draft, userId, clubId]);
  return [draft, setDraft];
}
