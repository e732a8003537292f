import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useLabels } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useTermLabels } from '../../hooks/useGrades';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText } from '../../theme/typography';
import { levelOf } from '../../utils/marks';
import { accessibleName } from '../../utils/phrases';
import { agreesWithStanding } from '../../utils/subjects';
import { IconSquare, Pill } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { AverageBar } from './AverageBar';
import { MarkChip } from './MarkChip';

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  figure: { minWidth: 60, alignItems: 'flex-end', paddingRight: SPACE.xs },
});

/** Says where a subject stands, with the term's own figure if the `average` beside it differs. */
export function useStandingText({ average, standing }) {
  const TERMS = useTermLabels();
  const { GRADES } = useLabels();
  if (!agreesWithStanding({ average, standing })) return TERMS.standing(standing);
  return standing.isBelowSix && GRADES.belowSix;
}

/** A subject from `summariseSubjects`, with its last marks. */
export function SubjectRow({ summary, period }) {
  const { COMMON, GRADES, averageText } = useLabels();
  const { subjectKey, subject, average, standing, markCount, newCount, lastMarks } = summary;
  const news = newCount > 0 && COMMON.newCount(newCount);
  const status = useStandingText(summary);
  const isStacked = hasLargeText();
  return (
    <Card
      row
      label={accessibleName(
        subject,
        GRADES.averageName(average),
        status,
        news,
        GRADES.markCount(markCount),
        markCount > 0 && GRADES.lastMarks(lastMarks.map((mark) => GRADES.markText(mark.valueText))),
      )}
      onPress={() => openPage(PATHS.subject(subjectKey, period))}
      style={[styles.card, isStacked && styles.stacked]}
    >
      {!isStacked && <IconSquare {...subjectLook(subjectKey)} />}
      <Column fills={!isStacked} gap="xs">
        <Text variant="heading">{subject}</Text>
        <Row wraps gap="xs">
          {lastMarks.map(({ valueText, value }, place) => (
            <MarkChip key={place} valueText={valueText} value={value} />
          ))}
          {markCount === 0 && <Text tone="secondary">{GRADES.markCount(0)}</Text>}
          {news && <Pill accent="violet">{news}</Pill>}
        </Row>
        {status && (
          <Text variant="strong" tone={levelOf(standing.average)}>
            {status}
          </Text>
        )}
      </Column>
      <Column gap="xs" style={styles.figure}>
        <Text variant="title" tone={levelOf(average)}>
          {averageText(average)}
        </Text>
        <AverageBar average={average} />
      </Column>
    </Card>
  );
}
