import { StyleSheet } from 'react-native';
import { metaLine } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { GRADES } from '../../constants/labels/grades';
import { useSetting } from '../../hooks/useStore';
import { RADIUS, SPACE } from '../../theme/metrics';
import { countedWeight, exclusionOf } from '../../utils/averages';
import { isFailing } from '../../utils/marks';
import { Pill, useTintFills } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { LinkedText } from '../ui/RichText';
import { Meta, Text } from '../ui/Text';

const styles = StyleSheet.create({
  value: { minWidth: 52, maxWidth: '45%', padding: SPACE.md, borderRadius: RADIUS.chip },
});

function accentOf({ value }) {
  if (value === null) return 'neutral';
  return isFailing(value) ? 'bad' : 'good';
}

/** A mark, with the number and weight that it counts with, so that the sum can be checked. */
export function MarkCard({ mark, isNew }) {
  const method = useSetting('averageMethod');
  const exclusion = exclusionOf(mark, method);
  const accent = accentOf(mark);
  return (
    <Card>
      <Row top>
        <Text
          variant="heading"
          tone={accent}
          centred
          style={[styles.value, useTintFills()[accent]]}
        >
          {mark.valueText.trim() || GRADES.blankMark}
        </Text>
        <Column fills>
          <Row wraps gap="sm">
            <Text variant="strong">{metaLine(GRADES.kinds[mark.kind], shortDay(mark.date))}</Text>
            {isNew && <Pill accent="violet">{GRADES.isNew}</Pill>}
          </Row>
          <Meta>
            {exclusion
              ? GRADES.exclusions[exclusion]
              : GRADES.countsAs(mark.value, countedWeight(mark, method))}
          </Meta>
          <Meta>{metaLine(mark.teacher, !mark.period && GRADES.wholeYearOnly)}</Meta>
        </Column>
      </Row>
      {mark.comment && <LinkedText>{mark.comment}</LinkedText>}
    </Card>
  );
}
