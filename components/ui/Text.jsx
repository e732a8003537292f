import { Text as PlainText } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { TYPE_SCALE } from '../../theme/typography';

const TONES = [
  'text',
  'secondary',
  'primary',
  'onPrimary',
  'onPrimaryContainer',
  'onChosen',
  'page',
];

/** A tone is one of the colour roles above, or an accent's name. */
export const useToneStyles = themedStyles((palette) =>
  Object.fromEntries([
    ...TONES.map((tone) => [tone, { color: palette[tone] }]),
    ...Object.entries(palette.accents).map(([name, { ink }]) => [name, { color: ink }]),
  ]),
);

const useVariantStyles = themedStyles(() => ({
  ...Object.fromEntries(Object.entries(TYPE_SCALE).map(([name, { style }]) => [name, style])),
  centred: { textAlign: 'center' },
  fills: { flex: 1, minWidth: 0 },
}));

export function Text({ variant = 'body', tone = 'text', centred, fills, style, ...props }) {
  const styles = useVariantStyles();
  const tones = useToneStyles();
  return (
    <PlainText
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      style={[
        styles[variant],
        tones[tone],
        fills && styles.fills,
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

/** Small grey print. With nothing to say it takes no room. */
export function Meta({ children, ...props }) {
  if (!children) return null;
  return (
    <Text variant="meta" tone="secondary" {...props}>
      {children}
    </Text>
  );
}

export function Heading({ level = 2, ...props }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}
