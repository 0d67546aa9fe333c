import type { Person } from '@fieldday/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';

const initialsOf = (name: string): string =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();

/** Initials lie under the photo, so they also show while it loads or when it can't. */
export function Avatar({ person, size = 40 }: { person: Omit<Person, 'id'>; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.face, { width: size, height: size, backgroundColor: useColors().sunken }]}
    >
      <Text
        variant="strong"
        color="quiet"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {initialsOf(person.displayName)}
      </Text>
      {person.avatarUrl && (
        <Image source={person.avatarUrl} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: 999, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
