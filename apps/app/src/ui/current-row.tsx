import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

/** Marks the row of a list whose detail stands beside it. */
export function CurrentRow({ current, children }: { current: boolean; children: ReactNode }): ReactNode {
  const { text } = useColors();
  return (
    <View aria-current={current}>
      {children}
      {current && (
        <View
          style={{ position: 'absolute', top: 0, bottom: 0, right: 0, width: 4, backgroundColor: text }}
        />
      )}
    </View>
  );
}
