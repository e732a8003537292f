import { useState } from 'react';
import { View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { allReportCards } from '../../data/reads/documents';
import { openPage } from '../../hooks/navigation';
import { useTermLabels } from '../../hooks/useGrades';
import { useRead } from '../../hooks/useRead';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { hasLargeText, textScale } from '../../theme/typography';
import { levelOf } from '../../utils/marks';
import { accessibleName } from '../../utils/phrases';
import { withReportMarks } from '../../utils/progress';
import { WHOLE_YEAR } from '../../utils/subjects';
import { MarkChip } from '../grades/MarkChip';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Select } from '../ui/Select';
import { Tap } from '../ui/Tap';
import { Meta, Text } from '../ui/Text';
import { Group } from './Group';

const CELL_WIDTH = 44;
/** With less room than this for the subject, its figures go under it. */
const SUBJECT_WIDTH = 120;
/** A longer report mark is a judgement, which gets a line of its own. */
const LONGEST_IN_CELL = 3;

const useStyles = themedStyles((palette) => ({
  card: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: 0, gap: 0 },
  head: { justifyContent: 'flex-end', paddingBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.cardHigh,
  },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: SUBJECT_WIDTH },
  cell: { width: CELL_WIDTH * textScale() },
  line: { width: '100%' },
  judgement: { justifyContent: 'flex-end', maxWidth: '100%' },
}));

function SubjectLine({ summary, periods, hasReport }) {
  const TERMS = useTermLabels();
  const { OVERVIEW, averageText } = useWording();
  const styles = useStyles();
  const { subjectKey, subject, terms, reportMark } = summary;
  const averageIn = (period) =>
    (period === WHOLE_YEAR ? summary : terms.find((term) => term.period === period))?.average ??
    null;
  const figureTexts = periods
    .filter((period) => averageIn(period) !== null)
    .map((period) => OVERVIEW.figure(TERMS.names[period], averageText(averageIn(period))));
  const reportFigure = reportMark && OVERVIEW.figure(OVERVIEW.reportCard, reportMark.mark);
  const isStacked = hasLargeText();
  const fitsCell = !isStacked && reportMark?.mark.length <= LONGEST_IN_CELL;
  const chip = reportMark && (
    <MarkChip
      valueText={reportMark.mark}
      value={reportMark.value}
      style={fitsCell && styles.cell}
    />
  );
  // Then there are no averages to show, and it stands in their place.
  const isJudgedOnly = chip && !fitsCell && figureTexts.length === 0;
  const Surface = subjectKey ? Tap : View;
  const name = accessibleName(subject, ...figureTexts, reportFigure);
  const behaviour = subjectKey
    ? { label: name, onPress: () => openPage(PATHS.subject(subjectKey, WHOLE_YEAR)) }
    : { role: 'group', accessible: true, 'aria-label': name };
  return (
    <Surface style={styles.row} {...behaviour}>
      <Text variant="strong" style={isStacked ? styles.line : styles.subject}>
        {subject}
      </Text>
      {isStacked && figureTexts.length > 0 && (
        <Text style={styles.line}>{figureTexts.join('\n')}</Text>
      )}
      {!isStacked && !isJudgedOnly && (
        <Row gap="hair">
          {periods.map((period) => (
            <Text
              key={period}
              variant={period === WHOLE_YEAR ? 'strong' : 'body'}
              tone={levelOf(averageIn(period))}
              centred
              style={styles.cell}
            >
              {averageText(averageIn(period))}
            </Text>
          ))}
          {hasReport && (fitsCell ? chip : <View style={styles.cell} />)}
        </Row>
      )}
      {chip && !fitsCell && (
        <Row
          wraps
          gap="sm"
          style={[(isStacked || !isJudgedOnly) && styles.line, !isStacked && styles.judgement]}
        >
          <Text tone="secondary">{OVERVIEW.reportCard}</Text>
          {chip}
        </Row>
      )}
    </Surface>
  );
}

/** Each subject's averages, beside the marks of a report card: the latest, until another is chosen. */
export function SubjectTable({ subjects, terms }) {
  const TERMS = useTermLabels();
  const { OVERVIEW } = useWording();
  const styles = useStyles();
  const [chosenKey, setChosenKey] = useState(null);
  const cards = useRead(allReportCards)?.filter((card) => card.marks.length > 0);
  if (!cards || subjects.length + cards.length === 0) return null;
  const card = cards.find(({ key }) => key === chosenKey) ?? cards[0];
  const periods = [...(terms.length > 1 ? terms.map(({ period }) => period) : []), WHOLE_YEAR];
  const headings = [
    ...periods.map((period) => TERMS.shortNames[period]),
    card && OVERVIEW.reportCard,
  ];
  return (
    <Group title={OVERVIEW.subjects}>
      {cards.length > 1 ? (
        <Select
          label={OVERVIEW.shownReportCard}
          options={cards.map(({ key, period }) => [key, period])}
          value={card.key}
          onChange={setChosenKey}
        />
      ) : (
        card && <Text tone="secondary">{OVERVIEW.figure(OVERVIEW.reportCard, card.period)}</Text>
      )}
      <Card style={styles.card}>
        {!hasLargeText() && (
          <Row aria-hidden gap="hair" style={styles.head}>
            {headings.filter(Boolean).map((heading) => (
              <Meta key={heading} variant="compact" centred style={styles.cell}>
                {heading}
              </Meta>
            ))}
          </Row>
        )}
        {withReportMarks(subjects, card).map((summary, place) => (
          <SubjectLine key={place} summary={summary} periods={periods} hasReport={Boolean(card)} />
        ))}
      </Card>
    </Group>
  );
}
