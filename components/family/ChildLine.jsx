import { StyleSheet, View } from 'react-native';
import { useWording } from '../../context/language';
import { useOpenChild } from '../../hooks/useFamily';
import { RADIUS, SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { isShortMark, levelOf } from '../../utils/marks';
import { accessibleName } from '../../utils/phrases';
import { displayName } from '../../utils/profiles';
import { MarkChip } from '../grades/MarkChip';
import { useTintFills } from '../ui/Accented';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.hair },
  stacked: { alignItems: 'stretch', paddingVertical: SPACE.xs },
  square: {
    width: 40,
    height: 36,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chip: { minWidth: 40, paddingHorizontal: SPACE.hair, paddingVertical: SPACE.sm },
  chipAbove: { alignSelf: 'flex-start' },
  words: { gap: 0 },
});

const Chip = ({ mark, style }) => (
  <MarkChip valueText={mark.valueText} value={mark.value} style={style} />
);

/** A mark in words goes above the text, which so stays in line. */
const isAbove = (mark) => Boolean(mark) && (hasLargeText() || !isShortMark(mark.valueText));

function Sign({ line: { mark, icon = 'grade', accent = 'violet' } }) {
  const fills = useTintFills();
  if (mark && !isAbove(mark)) return <Chip mark={mark} style={styles.chip} />;
  if (hasLargeText()) return null;
  return (
    <View style={[styles.square, fills[accent]]}>
      <Icon name={icon} size="medium" tone={accent} />
    </View>
  );
}

function nameOf({ GRADES }, { mark, title, meta }, whose) {
  const name = accessibleName(mark && GRADES.markText(mark.valueText), title, meta, whose);
  return mark ? GRADES.withLevel(name, levelOf(mark.value)) : name;
}

/** One of `lines`, which opens that page of the `child`. `whose` ends its accessible name. */
export function ChildLine(props) {
  const labels = useWording();
  const { child, line, whose = displayName(child), isBold = true, trailing, style } = props;
  const open = useOpenChild();
  const isStacked = hasLargeText();
  return (
    <Tap
      label={nameOf(labels, line, whose)}
      onPress={() => open(child, line.page)}
      style={[isStacked ? styles.stacked : styles.line, style]}
    >
      <Sign line={line} />
      <Column fills={!isStacked} style={styles.words}>
        {isAbove(line.mark) && <Chip mark={line.mark} style={styles.chipAbove} />}
        <Text variant={isBold ? 'strong' : 'body'} numberOfLines={isStacked ? 4 : 2}>
          {line.title}
        </Text>
        {Boolean(line.meta) && (
          <Text tone="secondary" numberOfLines={isStacked ? 4 : 2}>
            {line.meta}
          </Text>
        )}
        {props.children}
      </Column>
      {!isStacked && (trailing ?? <Icon name="chevron-right" size="medium" />)}
    </Tap>
  );
}
