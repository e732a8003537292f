import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

const backgrounds = (shade) =>
  themedStyles(({ accents }) =>
    Object.fromEntries(
      Object.entries(accents).map(([name, accent]) => [name, { backgroundColor: accent[shade] }]),
    ),
  );

export const useTintFills = backgrounds('tint');
export const useInkFills = backgrounds('ink');

const useStyles = themedStyles((palette) => ({
  pill: {
    flexShrink: 0,
    maxWidth: '100%',
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.hair,
  },
  square: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.primary },
  badge: { minWidth: 18, borderRadius: 9, paddingHorizontal: SPACE.xs, paddingVertical: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: `${palette.outline}40` },
  bar: { height: 6, borderRadius: 3 },
}));

/** A status as a word on a tint, so that colour is never the only sign. */
export function Pill({ accent = 'neutral', children }) {
  const style = [useStyles().pill, useTintFills()[accent]];
  return (
    <Text variant="label" tone={accent} style={style}>
      {children}
    </Text>
  );
}

export function IconSquare({ icon, accent = 'violet' }) {
  return (
    <View style={[useStyles().square, useTintFills()[accent]]}>
      <Icon name={icon} tone={accent} />
    </View>
  );
}

export function UnreadDot() {
  const { COMMON } = useWording();
  return <View accessible role="img" aria-label={COMMON.unread} style={useStyles().dot} />;
}

/** A count on an icon. The control that it sits on says it to screen readers. */
export function CountBadge({ count, style }) {
  const { COMMON } = useWording();
  const look = [useStyles().badge, useInkFills().bad, style];
  if (!count) return null;
  return (
    <Text aria-hidden variant="compactBold" tone="page" centred numberOfLines={1} style={look}>
      {COMMON.badge(count)}
    </Text>
  );
}

export function ThinBar({ fraction, accent = 'violet' }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.bar, useInkFills()[accent], { width: `${fraction * 100}%` }]} />
    </View>
  );
}
