import { contract, type Thread } from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useRef, useState } from 'react';
import { sendOverSocket } from '@/data/live';
import { enqueue } from '@/data/outbox';
import { upload } from '@/data/upload';
import { type Picked, pickPhotos } from '@/platform/photos';
import { Button, IconButton } from '@/ui/button';
import { messageOf } from '@/ui/error-message';
import { Notice } from '@/ui/notice';
import { toast, toastError } from '@/ui/toast';
import { WriteBar } from '@/ui/write-bar';
import { TYPING_MS } from './queries';

const { send } = contract.chat;

/** Half-typed messages by thread, kept while the app is open. */
const unsent = new Map<string, string>();

export function MessageBar({
  thread: { id, title },
  myId,
}: {
  thread: Thread;
  myId: string | undefined;
}): ReactNode {
  const draftKey = `${myId} ${id}`;
  const [text, setText] = useState(unsent.get(draftKey) ?? '');
  const [photo, setPhoto] = useState<{ file: Picked; progress: number; error?: string }>();
  const saidTyping = useRef(0);

  function keep(typed: string): void {
    unsent.set(draftKey, typed);
    setText(typed);
  }
  function type(typed: string): void {
    keep(typed);
    if (Date.now() - saidTyping.current < TYPING_MS) return;
    saidTyping.current = Date.now();
    sendOverSocket({ type: 'typing', threadId: id });
  }

  function queue(body: { text?: string; imageKey?: string }): Promise<void> {
    const clientId = randomUUID();
    return enqueue(
      send,
      { params: { id }, body: { ...body, clientId } },
      { id: clientId, title: `Message to ${title}`, text: body.text ?? 'Photo' },
    );
  }
  function sendText(): void {
    const checked = send.body.safeParse({ text });
    if (checked.error) toast(checked.error.issues[0]?.message ?? '');
    if (!checked.data?.text) return;
    keep('');
    saidTyping.current = 0;
    queue({ text: checked.data.text }).catch((error: unknown) => {
      keep(text);
      toastError(error);
    });
  }
  async function sendPhoto([file]: Picked[]): Promise<void> {
    if (!file) return;
    try {
      setPhoto({ file, progress: 0 });
      await queue({ imageKey: (await upload(file, (progress) => setPhoto({ file, progress }))).key });
      setPhoto(undefined);
    } catch (error) {
      setPhoto({ file, progress: 0, error: messageOf(error) });
    }
  }

  return (
    <>
      {photo && (
        <Notice
          tone={photo.error ? 'danger' : 'info'}
          icon="image-outline"
          text={photo.error ?? `Sending your photo: ${Math.round(photo.progress * 100)} %`}
        >
          {photo.error && <Button kind="plain" label="Retry" onPress={() => sendPhoto([photo.file])} />}
          {photo.error && (
            <IconButton icon="close" label="Discard photo" onPress={() => setPhoto(undefined)} />
          )}
        </Notice>
      )}
      <WriteBar
        label="Message"
        value={text}
        onChange={type}
        onSend={sendText}
        before={
          <IconButton
            icon="image-outline"
            label="Send a photo"
            color="quiet"
            onPress={() => pickPhotos(1).then(sendPhoto, toastError)}
          />
        }
      />
    </>
  );
}
