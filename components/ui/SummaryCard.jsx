import { StyleSheet, View } from 'react-native';
import { ON_SOLID, solidFill } from '../../theme/colors';
import { SPACE } from '../../theme/metrics';
import { textScale } from '../../theme/typography';
import { Card } from './Card';
import { Text } from './Text';

/** With less room than this for each, the small figures go under one another. */
const FIGURE_WIDTH = 72;
const VEIL = `${ON_SOLID}40`;

const styles = StyleSheet.create({
  text: { color: ON_SOLID },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: VEIL,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
  track: { height: 8, borderRadius: 4, backgroundColor: VEIL },
  bar: { height: 8, borderRadius: 4, backgroundColor: ON_SOLID },
});

/** Text that can be read on a `SummaryCard`. */
export function SummaryText({ style, ...props }) {
  return <Text style={[styles.text, style]} {...props} />;
}

/** A share from 0 to 1, as a bar on a `SummaryCard`. */
export function SummaryBar({ fraction }) {
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

/**
 * The solid card with which a screen answers: a `title`, one big `figure` with a `caption`, any
 * children, and up to three small `figures`, each `{ figure, label }`. Those that are false are
 * left out. `accent` gives it a student's colour.
 */
export function SummaryCard({
  title,
  figure,
  caption,
  figures = [],
  accent = 'violet',
  children,
  ...props
}) {
  const shown = figures.filter(Boolean);
  const figureStyle = [styles.figure, { flexBasis: FIGURE_WIDTH * textScale() }];
  return (
    <Card style={{ backgroundColor: solidFill(accent) }} {...props}>
      <View accessible>
        <SummaryText variant="strong" centred>
          {title}
        </SummaryText>
        <SummaryText variant="hero" centred>
          {figure}
        </SummaryText>
        {Boolean(caption) && <SummaryText centred>{caption}</SummaryText>}
      </View>
      {children}
      {shown.length > 0 && (
        <View style={styles.figures}>
          {shown.map((small) => (
            <View key={small.label} accessible style={figureStyle}>
              <SummaryText variant="title" centred>
                {small.figure}
              </SummaryText>
              <SummaryText variant="meta" centred>
                {small.label}
              </SummaryText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
