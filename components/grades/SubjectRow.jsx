import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useTermLabels } from '../../hooks/useGrades';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText, textScale } from '../../theme/typography';
import { levelOf } from '../../utils/marks';
import { accessibleName } from '../../utils/phrases';
import { agreesWithStanding } from '../../utils/subjects';
import { IconSquare, Pill } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';
import { AverageBar } from './AverageBar';
import { MarkChip } from './MarkChip';

const FIGURE_WIDTH = 64;
const FIGURE_HEIGHT = 52;

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  words: { justifyContent: 'center' },
  // It is drawn at the side and read second, as in the row's name.
  figureBeside: { position: 'absolute', top: 0, right: SPACE.xs },
  figure: { alignItems: 'flex-end', gap: 0 },
});

/** Says where a subject stands, with the term's own figure if the `average` beside it differs. */
export function useStandingText({ average, standing }) {
  const TERMS = useTermLabels();
  const { GRADES } = useWording();
  if (!agreesWithStanding({ average, standing })) return TERMS.standing(standing);
  return standing.isBelowSix && GRADES.belowSix;
}

/** A subject from `summariseSubjects`, with its last marks. */
export function SubjectRow({ summary, period }) {
  const { COMMON, GRADES, averageText } = useWording();
  const { subjectKey, subject, average, standing, markCount, newCount, lastMarks } = summary;
  const news = newCount > 0 && COMMON.newCount(newCount);
  const status = useStandingText(summary);
  const isStacked = hasLargeText();
  const width = FIGURE_WIDTH * textScale();
  const marks = lastMarks.map((mark) => GRADES.markText(mark.valueText));
  return (
    <Card
      row
      label={accessibleName(
        subject,
        GRADES.averageName(average),
        status,
        news,
        markCount ? GRADES.lastMarks(marks, markCount) : GRADES.noMarks,
      )}
      onPress={() => openPage(PATHS.subject(subjectKey, period))}
      style={[styles.card, isStacked && styles.stacked]}
    >
      {!isStacked && <IconSquare {...subjectLook(subjectKey)} />}
      <Column
        fills={!isStacked}
        gap="xs"
        style={
          !isStacked && [
            styles.words,
            { paddingRight: width + SPACE.md, minHeight: FIGURE_HEIGHT * textScale() },
          ]
        }
      >
        <Text variant="heading">{subject}</Text>
        <Column style={[styles.figure, !isStacked && [styles.figureBeside, { width }]]}>
          <Meta>{GRADES.averageCaption}</Meta>
          <Text variant="title" tone={levelOf(average)}>
            {averageText(average)}
          </Text>
          <AverageBar average={average} />
        </Column>
        {status && (
          <Text variant="strong" tone={levelOf(standing.average)}>
            {status}
          </Text>
        )}
        <Row wraps gap="xs">
          {news && <Pill accent="violet">{news}</Pill>}
          {lastMarks.map(({ valueText, value }, place) => (
            <MarkChip key={place} valueText={valueText} value={value} />
          ))}
          {markCount === 0 && <Text tone="secondary">{GRADES.noMarks}</Text>}
        </Row>
      </Column>
    </Card>
  );
}
