import { MAX_POST_PHOTOS } from '@fieldday/core';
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
import type { Attachment } from './draft';

interface Props {
  files: Attachment[];
  onChange(edit: (files: Attachment[]) => Attachment[]): void;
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
        <Image source={file.uri} alt="" style={StyleSheet.absoluteFill} />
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
export function Attachments({ files, onChange }: Props): ReactNode {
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
  const room = files[0]?.type === 'video' ? 0 : MAX_POST_PHOTOS - files.length;
  function add(picked: Picked[]): void {
    if (picked.length > room) toast(`A post holds ${MAX_POST_PHOTOS} photos, so some were left out.`);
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
            icon="image-outline"
            label="Add photos"
            onPress={() => pickPhotos(room).then(add, toastError)}
          />
        )}
        {files.length === 0 && (
          <Button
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
