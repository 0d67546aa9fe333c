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
}

const keyOf = (userId: string | undefined): string => `post-draft:${userId}`;

export const blankPost = (): PostDraft => ({
  id: randomUUID(),
  text: '',
  mentionIds: [],
  mood: null,
  attachments: [],
});

export const forgetPostDraft = (userId: string | undefined): Promise<void> =>
  deviceStore.removeItem(keyOf(userId));

const interrupted = (file: Attachment): Attachment =>
  file.uploaded ? file : { ...file, error: file.error ?? "It wasn't uploaded." };

/** The account's unposted post, kept through every change. Undefined until it is read. */
export function usePostDraft(): [PostDraft | undefined, Dispatch<SetStateAction<PostDraft | undefined>>] {
  const [userId] = useState(() => useSession.getState().session?.userId);
  const [draft, setDraft] = useState<PostDraft>();
  useEffect(() => {
    void deviceStore.getItem(keyOf(userId)).then((stored) => {
      const kept = stored ? (JSON.parse(stored) as PostDraft) : blankPost();
      setDraft({ ...kept, attachments: kept.attachments.map(interrupted) });
    });
  }, [userId]);
  useEffect(() => {
    if (draft) void deviceStore.setItem(keyOf(userId), JSON.stringify(draft));
  }, [draft, userId]);
  return [draft, setDraft];
}
