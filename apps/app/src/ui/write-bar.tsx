import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Input } from './field';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Tap } from './tap';
import { useColors, useTextScale, useWide } from './theme';
import { RADIUS, RING_ON_AMBER } from './tokens';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  onSend(): void;
  /** A button in front of the text. */
  before?: ReactNode;
}

/** The line at the foot of a chat or a post's comments. At a desk Enter sends, and Shift+Enter breaks the line. */
export function WriteBar({ label, value, onChange, onSend, before }: Props): ReactNode {
  const { amber } = useColors();
  const atDesk = useWide() && Platform.OS === 'web';
  const fontScale = useTextScale();
  const lines = Math.min(
    5,
    value
      .split('\n')
      .reduce((sum, line) => sum + 1 + Math.floor((line.length * fontScale) / (atDesk ? 60 : 28)), 0),
  );
  return (
    <Row style={{ alignItems: 'flex-end' }}>
      {before}
      <Column fill>
        <Input
          label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          multiline
          onKeyPress={(event) => {
            const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
            if (!atDesk || key !== 'Enter' || shiftKey || isComposing) return;
            event.preventDefault();
            onSend();
          }}
          style={{ minHeight: 48, height: 26 + lines * 22 * fontScale, lineHeight: 22 }}
        />
      </Column>
      <Tap
        aria-label="Send"
        onPress={onSend}
        style={{
          ...RING_ON_AMBER,
          width: 48,
          height: 48,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: RADIUS,
          backgroundColor: amber,
        }}
      >
        <Icon name="send" color="onAmber" />
      </Tap>
    </Row>
  );
}
