import { IMAGE_LONG_EDGE, type MediaType } from '@fieldday/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export interface Picked {
  type: MediaType;
  /** Its address on this device. */
  uri: string;
  seconds?: number | undefined;
  bytes?: number | undefined;
}

/** A phone may hand over HEIC, and a smaller JPEG spares its data plan. */
async function asJpeg(photo: ImagePickerAsset): Promise<Picked> {
  if (Platform.OS === 'web') return { type: 'image', uri: photo.uri, bytes: photo.fileSize };
  const edit = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > IMAGE_LONG_EDGE) {
    edit.resize(photo.width > photo.height ? { width: IMAGE_LONG_EDGE } : { height: IMAGE_LONG_EDGE });
  }
  return {
    type: 'image',
    uri: (await (await edit.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri,
  };
}

async function pick(options: ImagePickerOptions): Promise<ImagePickerAsset[]> {
  return (await launchImageLibraryAsync({ shouldDownloadFromNetwork: true, ...options })).assets ?? [];
}

/** Empty when the person chose none. A browser may give more than `most`. */
export async function pickPhotos(most: number, { square = false } = {}): Promise<Picked[]> {
  const picked: Picked[] = [];
  // One at a time, since each is decoded in full.
  for (const photo of await pick({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    allowsEditing: square,
    aspect: [1, 1],
  })) {
    picked.push(await asJpeg(photo));
  }
  return picked;
}

export async function pickVideo(): Promise<Picked[]> {
  // H.264 plays everywhere, which an iPhone's own HEVC does not.
  const videos = await pick({ mediaTypes: 'videos', videoExportPreset: VideoExportPreset.H264_1280x720 });
  return videos.map(({ uri, duration, fileSize }) => ({
    type: 'video',
    uri,
    bytes: fileSize,
    seconds: (duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000),
  }));
}
