import type { MediaRef } from '@fieldday/core';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useRef, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { type IconName, IconTile } from './icon';
import { Text } from './text';
import { themed } from './theme';
import { RADIUS, SPACE } from './tokens';

export function Photo({
  photo,
  small,
  fit = 'cover',
}: {
  photo: MediaRef;
  small?: boolean;
  fit?: 'cover' | 'contain';
}): ReactNode {
  // An address changes daily, so the cache goes by the key.
  const source = { uri: (small && photo.thumbUrl) || photo.url, cacheKey: `${photo.key} ${small}` };
  const placeholder = fit === 'cover' && photo.placeholder ? { blurhash: photo.placeholder } : undefined;
  return (
    <Image
      source={source}
      placeholder={placeholder}
      placeholderContentFit="cover"
      contentFit={fit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A small square of a photo, or of an icon where there is none. */
export function Thumbnail({
  photo,
  icon,
  size = 56,
}: {
  photo: MediaRef | null;
  icon: IconName;
  size?: number;
}): ReactNode {
  if (!photo) return <IconTile name={icon} size={size} />;
  return (
    <View style={{ width: size, height: size, borderRadius: RADIUS, overflow: 'hidden' }}>
      <Photo small photo={photo} />
    </View>
  );
}

function Video({ video }: { video: MediaRef }): ReactNode {
  // Kept from the first render, so that a refresh with a new address does not restart it.
  const player = useVideoPlayer(useRef(video.url).current);
  return (
    <VideoView player={player} contentFit="contain" playsInline style={{ width: '100%', height: '100%' }} />
  );
}

interface CarouselProps {
  photos: MediaRef[];
  start?: number;
  /** Without it the photos are shown whole, as they are on the full screen. */
  onOpen?(index: number): void;
}

function Carousel({ photos, start = 0, onOpen }: CarouselProps): ReactNode {
  const styles = useStyles();
  const pages = useRef<ScrollView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [index, setIndex] = useState(start);
  const show = (page: number, animated = true): void =>
    pages.current?.scrollTo({ x: page * width, animated });
  return (
    <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => show(index, false)}
        onScroll={({ nativeEvent }) => width > 0 && setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, page) => (
          <Pressable
            key={photo.key}
            role={onOpen ? 'button' : 'img'}
            aria-label={`Photo ${page + 1} of ${photos.length}`}
            onPress={() => onOpen?.(page)}
            style={{ width, height }}
          >
            {Math.abs(page - index) <= 1 && <Photo photo={photo} fit={onOpen ? 'cover' : 'contain'} />}
          </Pressable>
        ))}
      </ScrollView>
      {index > 0 && (
        <View style={[styles.arrow, { left: SPACE.s }]}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            color="onBoard"
            onPress={() => show(index - 1)}
          />
        </View>
      )}
      {index < photos.length - 1 && (
        <View style={[styles.arrow, { right: SPACE.s }]}>
          <IconButton
            icon="chevron-right"
            label="Next photo"
            color="onBoard"
            onPress={() => show(index + 1)}
          />
        </View>
      )}
      {photos.length > 1 && (
        <Text variant="label" color="onBoard" style={styles.counter}>
          {index + 1}/{photos.length}
        </Text>
      )}
    </View>
  );
}

function FullScreen({ onClose, ...carousel }: CarouselProps & { onClose(): void }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal onRequestClose={onClose} aria-label="Photos" supportedOrientations={['portrait', 'landscape']}>
      <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.close}>
          <IconButton icon="close" label="Close" color="onBoard" onPress={onClose} />
        </View>
        <Carousel {...carousel} />
      </View>
    </Modal>
  );
}

/** Photos to swipe through and open, or one video. The first sets the shape, within reason. */
export function Gallery({ media }: { media: MediaRef[] }): ReactNode {
  const styles = useStyles();
  const [opened, setOpened] = useState<number>();
  const [first] = media;
  if (!first) return null;
  return (
    <View style={[styles.frame, { aspectRatio: Math.min(1.9, Math.max(0.8, first.width / first.height)) }]}>
      {first.type === 'video' ? <Video video={first} /> : <Carousel photos={media} onOpen={setOpened} />}
      {opened !== undefined && (
        <FullScreen photos={media} start={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { width: '100%', overflow: 'hidden', backgroundColor: colors.board },
  fill: { flex: 1, backgroundColor: colors.board },
  close: { alignSelf: 'flex-end', padding: 6 },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -22,
    borderRadius: RADIUS,
    backgroundColor: colors.scrim,
  },
  counter: {
    position: 'absolute',
    right: SPACE.s,
    top: SPACE.s,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.board,
  },
}));
