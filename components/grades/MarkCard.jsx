import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { useSetting } from '../../hooks/useStore';
import { SPACE } from '../../theme/metrics';
import { countedWeight, exclusionOf } from '../../utils/averages';
import { isPlainNumber } from '../../utils/marks';
import { metaLine } from '../../utils/phrases';
import { Pill } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { LinkedText } from '../ui/RichText';
import { Text } from '../ui/Text';
import { BesideMark } from './BesideMark';

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  headline: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1, maxWidth: '100%' },
});

export const newsText = ({ GRADES }, mark) => (mark.changedAt ? GRADES.isChanged : GRADES.isNew);

export const changeText = ({ GRADES }, { previousValueText }) =>
  previousValueText && GRADES.changedFrom(previousValueText);

/** How a mark counts, where that is not obvious from the mark itself. */
function countingText({ GRADES }, mark, method) {
  const exclusion = exclusionOf(mark, method);
  if (exclusion) return GRADES.exclusions[exclusion];
  const weight = countedWeight(mark, method);
  return metaLine(
    !isPlainNumber(mark.valueText) && GRADES.countsAs(mark.value),
    weight !== 1 && GRADES.weight(weight),
    !mark.period && GRADES.wholeYearOnly,
  );
}

/** A mark with all that the teacher wrote. `withSubject` is for a list of several subjects. */
export function MarkCard({ mark, isNew, withSubject }) {
  const labels = useWording();
  const { GRADES, shortDay } = labels;
  const counting = countingText(labels, mark, useSetting('averageMethod'));
  const kind = GRADES.kinds[mark.kind];
  return (
    <Card style={styles.card}>
      <BesideMark mark={mark}>
        <Row wraps gap="sm" style={styles.headline}>
          <Text variant="strong" style={styles.title}>
            {metaLine(withSubject && mark.subject, kind, changeText(labels, mark))}
          </Text>
          {isNew && <Pill accent="violet">{newsText(labels, mark)}</Pill>}
        </Row>
        {mark.comment && <LinkedText>{mark.comment}</LinkedText>}
        <Text tone="secondary">{metaLine(shortDay(mark.date), mark.teacher)}</Text>
        {counting !== '' && <Text tone="secondary">{counting}</Text>}
      </BesideMark>
    </Card>
  );
}
