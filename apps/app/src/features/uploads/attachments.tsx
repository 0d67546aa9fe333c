import { ApiError, type MediaRef } from '@fieldday/core';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { upload } from '@/data/upload';
import { type Picked, pickPhotos, pickVideo } from '@/platform/photos';
import { Button, IconButton } from '@/ui/button';
import { messageOf } from '@/ui/error-message';
import { Photo } from '@/ui/gallery';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { themed } from '@/ui/theme';
import { toast, toastError } from '@/ui/toast';
import { RADIUS } from '@/ui/tokens';

export interface Attachment extends Picked {
  /** Set once it is on the server. */
  uploaded?: MediaRef;
  error?: string | undefined;
}

export const attachmentsOf = (media: MediaRef[]): Attachment[] =>
  media.map((uploaded) => ({ type: uploaded.type, uri: uploaded.url, uploaded }));

/** Refuses while any is still on its way, or has failed. */
export function keysOf(attachments: Attachment[]): string[] {
  const keys = attachments.flatMap(({ uploaded }) => uploaded?.key ?? []);
  if (keys.length < attachments.length)
    throw new ApiError(400, 'not_uploaded', 'Wait for the uploads to finish, or remove those that failed.');
  return keys;
}

interface Props {
  files: Attachment[];
  onChange(edit: (files: Attachment[]) => Attachment[]): void;
  maxPhotos: number;
  /** Offers one video in place of photos. */
  orVideo?: boolean;
}

function Tile({
  file,
  label,
  progress,
  onRemove,
}: {
  file: Attachment;
  label: string;
  progress: number;
  onRemove(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, file.error !== undefined && styles.failed]}>
      {file.type === 'video' ? (
        <Icon name="video-outline" size={32} color="quiet" />
      ) : file.uploaded ? (
        <Photo small photo={file.uploaded} />
      ) : (
        <Image source={file.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {!file.uploaded && !file.error && (
        <View
          role="progressbar"
          aria-label={`Uploading ${label}`}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${Math.max(5, progress * 100)}%` }]} />
        </View>
      )}
      <View style={styles.remove}>
        <IconButton icon="close" label={`Remove ${label}`} color="onBoard" onPress={onRemove} />
      </View>
    </View>
  );
}

/** Files start to upload as soon as they are chosen, one after another. */
export function Attachments({ files, onChange, maxPhotos, orVideo }: Props): ReactNode {
  const [progress, setProgress] = useState<Record<string, number>>({});
  const update = (uri: string, changes: Partial<Attachment>): void =>
    onChange((all) => all.map((file) => (file.uri === uri ? { ...file, ...changes } : file)));

  async function send(picked: Picked[]): Promise<void> {
    for (const { uri } of picked) update(uri, { error: undefined });
    for (const file of picked) {
      await upload(file, (share) => setProgress((all) => ({ ...all, [file.uri]: share }))).then(
        (uploaded) => update(file.uri, { uploaded }),
        (error: unknown) => update(file.uri, { error: messageOf(error) }),
      );
    }
  }
  const room = files[0]?.type === 'video' ? 0 : maxPhotos - files.length;
  function add(picked: Picked[]): void {
    if (picked.length > room) toast(`There is room for ${maxPhotos} photos, so some were left out.`);
    const fresh = picked.filter(({ uri }) => !files.some((file) => file.uri === uri)).slice(0, room);
    onChange((all) => [...all, ...fresh]);
    void send(fresh);
  }

  const failed = files.filter(({ error }) => error);
  return (
    <Column gap="s">
      {files.length > 0 && (
        <Row wrap>
          {files.map((file, n) => (
            <Tile
              key={file.uri}
              file={file}
              label={file.type === 'video' ? 'video' : `photo ${n + 1}`}
              progress={progress[file.uri] ?? 0}
              onRemove={() => onChange((all) => all.filter(({ uri }) => uri !== file.uri))}
            />
          ))}
        </Row>
      )}
      {failed[0] && (
        <Notice tone="danger" text={`${failed[0].error} Your draft is kept.`}>
          <Button kind="plain" label="Retry" onPress={() => send(failed)} />
        </Notice>
      )}
      <Row wrap>
        {room > 0 && (
          <Button
            grow
            icon="image-outline"
            label={maxPhotos > 1 ? 'Add photos' : 'Add a photo'}
            onPress={() => pickPhotos(room).then(add, toastError)}
          />
        )}
        {orVideo && files.length === 0 && (
          <Button
            grow
            icon="video-outline"
            label="Add a video"
            onPress={() => pickVideo().then(add, toastError)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  failed: { borderWidth: 3, borderColor: colors.danger },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 6, backgroundColor: colors.scrim },
  bar: { height: 6, backgroundColor: colors.amber },
  remove: { position: 'absolute', top: 0, right: 0, backgroundColor: colors.scrim },
}));
