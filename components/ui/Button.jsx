import { ActivityIndicator } from 'react-native';
import { themedStyles, usePalette } from '../../context/appearance';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const TONES = { filled: 'onPrimary', tonal: 'onChosen', plain: 'primary', danger: 'bad' };

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
  filled: { backgroundColor: palette.primary },
  tonal: { backgroundColor: palette.chosen },
  plain: { paddingHorizontal: SPACE.md },
  danger: { backgroundColor: palette.accents.bad.tint },
  text: { flexShrink: 1 },
  glyph: { alignItems: 'center', justifyContent: 'center' },
}));

export function Button({
  title,
  label,
  icon,
  variant = 'tonal',
  isBusy,
  isPinned,
  style,
  ...props
}) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[variant];
  return (
    <Tap
      label={label ?? title}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} size="medium" tone={tone} />}
      <Text variant={isPinned ? 'control' : 'strong'} tone={tone} centred style={styles.text}>
        {title}
      </Text>
    </Tap>
  );
}

/** A button that is only an icon, so `label` is all that a screen reader has. */
export function GlyphButton({ icon, tone = 'text', isBusy, ...props }) {
  const styles = useStyles();
  const { primary } = usePalette();
  return (
    <Tap aria-busy={isBusy} style={styles.glyph} {...props}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={primary} />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
    </Tap>
  );
}
