import { IMAGE_LONG_EDGE } from '@fieldday/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

/** The local address of a photo that the person chose, or undefined if they chose none. */
export async function pickPhoto(): Promise<string | undefined> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] }))
    .assets?.[0];
  if (!photo || Platform.OS === 'web') return photo?.uri;

  // A phone may hand over HEIC, and a smaller JPEG spares its data plan.
  const edit = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > IMAGE_LONG_EDGE) {
    edit.resize(photo.width > photo.height ? { width: IMAGE_LONG_EDGE } : { height: IMAGE_LONG_EDGE });
  }
  return (await (await edit.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}
