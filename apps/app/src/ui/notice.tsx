import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACE } from './tokens';

const TONES = {
  info: { ink: 'accent', wash: 'accentWash', icon: 'information-outline' },
  good: { ink: 'good', wash: 'goodWash', icon: 'check' },
  danger: { ink: 'danger', wash: 'dangerWash', icon: 'alert-circle' },
} as const;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** An action at its end. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'info', icon, children }: NoticeProps): ReactNode {
  const look = TONES[tone];
  const style = {
    minHeight: 44,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: useColors()[look.wash],
  };
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={style}>
      <Icon name={icon ?? look.icon} size={20} color={look.ink} />
      <Column fill style={{ paddingVertical: SPACE.s }}>
        <Text variant="small">{text}</Text>
      </Column>
      {children}
    </Row>
  );
}

export function Tag({ label, tone = 'info' }: { label: string; tone?: Tone }): ReactNode {
  const { ink, wash } = TONES[tone];
  return (
    <Column
      style={{
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: RADIUS,
        backgroundColor: useColors()[wash],
      }}
    >
      <Text variant="label" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </Column>
  );
}
