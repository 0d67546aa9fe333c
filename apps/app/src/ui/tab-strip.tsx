import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import type { Options } from './choices';
import { Tap } from './tap';
import { Text } from './text';
import { themed } from './theme';
import { SPACE, TARGET } from './tokens';

interface Props<Value extends string> {
  label: string;
  options: Options<Value>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Keeps the chosen view in the screen's address. The first is the default. */
export function useTabParam<Value extends string>(
  name: string,
  options: Options<Value>,
): [Value, (value: Value) => void] {
  const navigation = useNavigation();
  const asked = (useRoute().params as Record<string, unknown> | undefined)?.[name];
  const values = Object.keys(options) as [Value, ...Value[]];
  return [
    values.find((value) => value === asked) ?? values[0],
    (value) => navigation.setParams({ [name]: value } as never),
  ];
}

/** The views of one screen, beneath its title. */
export function TabStrip<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Value, number>>>({});
  const start = starts[value] ?? 0;
  // On a narrow screen the chosen tab may lie beyond the edge.
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, start - 3 * TARGET), animated: false });
  }, [start]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Tap
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [option]: layout.x }))}
          style={[styles.tab, option === value && styles.current]}
        >
          <Text variant="smallStrong" color={option === value ? 'onBoard' : 'onBoardQuiet'}>
            {options[option]}
          </Text>
        </Tap>
      ))}
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.board },
  tabs: { paddingHorizontal: SPACE.s, paddingBottom: SPACE.xs },
  tab: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: SPACE.s,
    marginRight: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.onBoard },
}));
