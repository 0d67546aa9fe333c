import { SPORT_NAMES, type Sport } from '@fieldday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { type Colors, RADIUS } from './tokens';

/** Every colour carries a white icon, and shows against both grounds. */
export const SPORT_LOOKS: Record<Sport, [IconName, string]> = {
  football: ['soccer', '#18874A'],
  running: ['run', '#D9431F'],
  cycling: ['bike', '#2563EB'],
  tennis: ['tennis', '#66850F'],
  padel: ['racquetball', '#0B8579'],
  basketball: ['basketball', '#C75B08'],
  volleyball: ['volleyball', '#7C4DDB'],
  swimming: ['swim', '#087FB8'],
  hiking: ['hiking', '#7A7429'],
  walking: ['walk', '#4E8360'],
  climbing: ['carabiner', '#A8552B'],
  badminton: ['badminton', '#C2338A'],
  yoga: ['yoga', '#A343C4'],
  strength: ['weight-lifter', '#5F6F8C'],
  fitness: ['dumbbell', '#D12F5B'],
  table_tennis: ['table-tennis', '#D03030'],
  squash: ['tennis-ball', '#8A5CB0'],
  pickleball: ['racquetball', '#7C8009'],
  futsal: ['soccer-field', '#108564'],
  beach_volleyball: ['beach', '#AD7103'],
  handball: ['handball', '#4B5FD6'],
  rugby: ['rugby', '#3D8130'],
  cricket: ['cricket', '#B83A45'],
  hockey: ['hockey-sticks', '#1478A0'],
  ice_hockey: ['hockey-puck', '#4575B8'],
  netball: ['basketball-hoop', '#BA3FA5'],
  baseball: ['baseball', '#BD4A35'],
  american_football: ['football', '#96603A'],
  ultimate: ['disc', '#06849A'],
  golf: ['golf', '#3B8747'],
  athletics: ['timer-outline', '#C4482F'],
  trail_running: ['terrain', '#A6621A'],
  mountain_biking: ['bike-fast', '#587F2A'],
  triathlon: ['medal', '#5B5BD6'],
  rowing: ['rowing', '#2C72B0'],
  kayaking: ['kayaking', '#12828C'],
  sailing: ['sail-boat', '#356AC9'],
  surfing: ['surfing', '#0A86A0'],
  skiing: ['ski', '#3D78CF'],
  cross_country_skiing: ['ski-cross-country', '#4F7999'],
  snowboarding: ['snowboard', '#6A63CC'],
  skating: ['skate', '#36809E'],
  skateboarding: ['skateboarding', '#B35A1F'],
  boxing: ['boxing-glove', '#C42F3D'],
  martial_arts: ['karate', '#A1475A'],
  dance: ['dance-ballroom', '#CC3A7A'],
  gymnastics: ['gymnastics', '#9650C9'],
  pilates: ['meditation', '#A8579A'],
  riding: ['horse-human', '#8F6A3C'],
  other: ['trophy', '#687387'],
};

export function SportTile({ sport, size = 24 }: { sport: Sport; size?: number }): ReactNode {
  const [icon, backgroundColor] = SPORT_LOOKS[sport];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.72)} color="onSport" />
    </View>
  );
}

export function SportList({ sports, color }: { sports: Sport[]; color?: keyof Colors }): ReactNode {
  return (
    <Row wrap style={{ columnGap: 16 }}>
      {sports.map((sport) => (
        <Row key={sport}>
          <SportTile sport={sport} />
          <Text variant="smallStrong" color={color}>
            {SPORT_NAMES[sport]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
