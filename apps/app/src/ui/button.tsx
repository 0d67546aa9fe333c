import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { themed, useColors, useWide } from './theme';
import { type Colors, FLOATING, RADIUS, RING_ON_AMBER, SPACE, TARGET } from './tokens';

const INK = {
  primary: 'onAmber',
  secondary: 'text',
  chosen: 'surface',
  plain: 'accent',
  danger: 'danger',
} as const;

export type ButtonKind = keyof typeof INK;

interface ButtonProps {
  label: string;
  /** Where the label alone would not say what it acts on. */
  'aria-label'?: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  'aria-label': name = label,
  onPress,
  kind = 'secondary',
  icon,
  busy = false,
  grow,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap
      onPress={() => busy || onPress()}
      aria-label={name}
      aria-busy={busy}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INK[kind]]} />
      ) : (
        icon && <Icon name={icon} size={20} color={INK[kind]} />
      )}
      <Text variant="strong" color={INK[kind]} center>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: keyof Colors;
  /** For use over the map. */
  floating?: boolean;
  badge?: number;
}

export function IconButton({ icon, label, onPress, color, floating, badge = 0 }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      onPress={onPress}
      aria-label={badge > 0 ? `${label}, ${badge} unread` : label}
      style={[styles.square, floating && styles.floating]}
    >
      <Icon name={icon} size={24} color={color} />
      <Badge count={badge} />
    </Tap>
  );
}

/** In a screen's header: an icon, with its name beside it where there is room. */
export function HeaderLink({
  icon,
  label,
  onPress,
}: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>): ReactNode {
  const [styles, wide] = [useStyles(), useWide()];
  if (!wide) return <IconButton icon={icon} label={label} color="onBoard" onPress={onPress} />;
  return (
    <Tap onPress={onPress} style={[styles.button, styles.named]}>
      <Icon name={icon} size={20} color="onBoardQuiet" />
      <Text variant="smallStrong" color="onBoard">
        {label}
      </Text>
    </Tap>
  );
}

/** A count in the top corner of its parent. */
export function Badge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="label" color="onAmber" style={{ letterSpacing: 0 }} allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  grow: { flexGrow: 1, paddingHorizontal: 6 },
  primary: { ...RING_ON_AMBER, backgroundColor: colors.amber },
  chosen: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.edge },
  plain: { paddingHorizontal: SPACE.s, minHeight: TARGET },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
  named: { paddingHorizontal: SPACE.m },
  square: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  floating: {
    ...FLOATING,
    width: 48,
    height: 48,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    minWidth: 17,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.amber,
  },
}));
