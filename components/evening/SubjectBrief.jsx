import { StyleSheet } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { useTermLabels } from '../../hooks/useGrades';
import { RADIUS, SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText, textScale } from '../../theme/typography';
import { levelOf } from '../../utils/marks';
import { metaLine } from '../../utils/phrases';
import { isSlipping } from '../../utils/progress';
import { WHOLE_YEAR } from '../../utils/subjects';
import { MarkChip } from '../grades/MarkChip';
import { IconSquare, Pill } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Heading, Meta, Text } from '../ui/Text';
import { NoteLines } from './NoteLines';
import { QuestionEditor } from './QuestionEditor';

/** With less room than these, an average or a mark's words go on the next line. */
const AVERAGE_WIDTH = 72;
const WORDS_WIDTH = 130;

const styles = StyleSheet.create({
  grows: { flexGrow: 1, flexShrink: 1 },
  mark: { rowGap: SPACE.hair },
  chip: { minWidth: 44 },
});

const useStyles = themedStyles((palette) => ({
  averages: { padding: SPACE.sm, borderRadius: RADIUS.chip, backgroundColor: palette.page },
}));

function Averages({ terms, average }) {
  const TERMS = useTermLabels();
  const { averageText } = useWording();
  const width = { flexBasis: AVERAGE_WIDTH * textScale() };
  // One term is the whole year so far, unless some marks have no term.
  const isYearNews = terms.length !== 1 || terms[0].average !== average;
  const shown = isYearNews ? [...terms, { period: WHOLE_YEAR, average }] : terms;
  return (
    <Row wraps gap="sm" style={useStyles().averages}>
      {shown.map((each) => (
        <Column key={each.period} accessible centred style={[styles.grows, width]}>
          <Meta centred>{TERMS.shortNames[each.period]}</Meta>
          <Text variant="title" tone={levelOf(each.average)}>
            {averageText(each.average)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function MarkLine({ mark: { valueText, value, date, kind, comment } }) {
  const { GRADES, shortDay } = useWording();
  return (
    <Row top wraps style={styles.mark}>
      <MarkChip valueText={valueText} value={value} style={styles.chip} />
      <Column style={[styles.grows, { flexBasis: WORDS_WIDTH * textScale() }]}>
        <Text tone="secondary">{metaLine(shortDay(date), GRADES.kinds[kind])}</Text>
        {comment && <Text>{comment}</Text>}
      </Column>
    </Row>
  );
}

/** All that there is to talk about with one subject's teacher. `brief` is from `eveningOf`. */
export function SubjectBrief({ brief, knowsMarks }) {
  const TERMS = useTermLabels();
  const { ATTENDANCE, EVENING, GRADES } = useWording();
  const { subjectKey, subject, teachers, standing, average, missed, lastMarks, notes } = brief;
  const pills = [
    standing.isBelowSix && [levelOf(standing.average), GRADES.belowSix],
    isSlipping(brief) && ['warning', TERMS.move(brief.move)],
    knowsMarks && !lastMarks.length && ['neutral', EVENING.noMarks],
    missed && ['neutral', ATTENDANCE.missedOfSubject(missed)],
  ].filter(Boolean);
  return (
    <Card role="group" aria-label={subject}>
      <Row>
        {!hasLargeText() && <IconSquare {...subjectLook(subjectKey)} />}
        <Column fills>
          <Heading>{subject}</Heading>
          {teachers.length > 0 && <Text tone="secondary">{EVENING.teachers(teachers)}</Text>}
        </Column>
      </Row>
      {pills.length > 0 && (
        <Row wraps gap="xs">
          {pills.map(([accent, text]) => (
            <Pill key={text} accent={accent}>
              {text}
            </Pill>
          ))}
        </Row>
      )}
      {average !== null && <Averages terms={brief.terms} average={average} />}
      {lastMarks.length > 0 && <Text variant="strong">{EVENING.latestMarks}</Text>}
      {lastMarks.map((mark) => (
        <MarkLine key={mark.key} mark={mark} />
      ))}
      {notes.shown.length > 0 && (
        <Text variant="strong">{EVENING.teacherNotes(teachers.length)}</Text>
      )}
      <NoteLines notes={notes} />
      <QuestionEditor subjectKey={subjectKey} subject={subject} />
    </Card>
  );
}
