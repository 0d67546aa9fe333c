import type { ClubBadge, Person } from '@fieldday/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';

export const initialsOf = (name: string): string =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();

/** Initials lie under the photo, so they also show while it loads or when it can't. */
export function Avatar({
  person,
  size = 40,
  square,
}: {
  person: Omit<Person, 'id'>;
  size?: number;
  square?: boolean;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.face,
        square && { borderRadius: RADIUS },
        { width: size, height: size, backgroundColor: useColors().sunken },
      ]}
    >
      {person.displayName.trim() ? (
        <Text
          variant="strong"
          color="quiet"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initialsOf(person.displayName)}
        </Text>
      ) : (
        <Icon name={square ? 'shield-star' : 'account'} size={size * 0.6} color="quiet" />
      )}
      {person.avatarUrl && (
        <Image
          source={person.avatarUrl}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export const ClubLogo = ({ club, size }: { club: Omit<ClubBadge, 'id'>; size: number }): ReactNode => (
  <Avatar square size={size} person={{ displayName: club.name, avatarUrl: club.logoUrl }} />
);

const styles = StyleSheet.create({
  face: { borderRadius: 999, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
