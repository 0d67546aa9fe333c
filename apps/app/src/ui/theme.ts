import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { usePreferences } from './preferences';
import { COLORS, type Colors, MAX_SCALE, type Scheme, WIDE } from './tokens';

export function useScheme(): Scheme {
  const [chosen, device] = [usePreferences(({ theme }) => theme), useColorScheme()];
  return (chosen === 'auto' ? device : chosen) === 'dark' ? 'dark' : 'light';
}

export const useColors = (): Colors => COLORS[useScheme()];

export const useWide = (): boolean => useWindowDimensions().width >= WIDE;

/** For a width that has to keep up with the text in it. */
export const useTextScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_SCALE.body);

/** A hook for styles that depend on the colours. Each scheme's sheet is made when first needed. */
export function themed<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  // biome-ignore lint/correctness/noComponentHookFactories: called once for each module, as it loads
  return function useStyles() {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create(build(COLORS[scheme]));
    return sheets[scheme];
  };
}
