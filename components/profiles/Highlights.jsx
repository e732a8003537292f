import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useTermLabels } from '../../hooks/useGrades';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { accessibleName, metaLine } from '../../utils/phrases';
import { isSlipping } from '../../utils/progress';
import { WHOLE_YEAR } from '../../utils/subjects';
import { MarkChip } from '../grades/MarkChip';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { Group } from './Group';

const styles = StyleSheet.create({ card: { padding: SPACE.md, gap: SPACE.xs } });

function Highlight({ summary, goesByYear }) {
  const TERMS = useTermLabels();
  const { averageText } = useWording();
  const { subjectKey, subject, standing, move } = summary;
  const { period, average } = goesByYear ? { ...summary, period: WHOLE_YEAR } : standing;
  const meta = metaLine(
    TERMS.names[period],
    !goesByYear && isSlipping(summary) && TERMS.move(move),
  );
  return (
    <LinkRow
      isBare
      {...subjectLook(subjectKey)}
      title={subject}
      meta={meta}
      label={accessibleName(subject, meta, averageText(average))}
      trailing={<MarkChip value={average} />}
      onPress={() => openPage(PATHS.subject(subjectKey, period))}
    />
  );
}

/** One of the lists of `highlightsOf`. Each shows the average by which it was chosen. */
export function Highlights({ kind, subjects }) {
  const { OVERVIEW } = useWording();
  return (
    <Group title={OVERVIEW[kind]}>
      <Card style={styles.card}>
        {subjects.map((summary) => (
          <Highlight key={summary.subjectKey} summary={summary} goesByYear={kind === 'strongest'} />
        ))}
      </Card>
    </Group>
  );
}
