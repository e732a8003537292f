import { StyleSheet } from 'react-native';
import { COMMON, dotted, spoken } from '../../constants/labels/common';
import { GRADES } from '../../constants/labels/grades';
import { PATHS } from '../../constants/routes';
import { openPage } from '../../hooks/navigation';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText } from '../../theme/typography';
import { averageText } from '../../utils/averages';
import { HIGHEST_MARK, isFailing } from '../../utils/marks';
import { IconSquare, Pill, ThinBar } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end', gap: SPACE.hair } });

/** A subject and its average. `details` are further lines of small print. */
export function SubjectAverageCard({ summary, period, details = [] }) {
  const { subjectKey, subject, average, markCount, newCount, latestMarks } = summary;
  const look = subjectLook(subjectKey);
  const lines = [dotted(GRADES.markCount(markCount), GRADES.latest(latestMarks)), ...details];
  const news = newCount > 0 && COMMON.newCount(newCount);
  const isStacked = hasLargeText();
  const words = (
    <Column fills={!isStacked}>
      <Text variant="heading">{subject}</Text>
      {lines.map((line, index) => (
        <Meta key={index}>{line}</Meta>
      ))}
    </Column>
  );
  return (
    <Card
      label={spoken(subject, GRADES.average(averageText(average)), news, ...lines)}
      onPress={() => openPage(PATHS.subject(subjectKey, period))}
    >
      {isStacked && words}
      <Row>
        <IconSquare {...look} />
        {!isStacked && words}
        <Column fills={isStacked} style={styles.figure}>
          <Text variant="title" tone={isFailing(average) ? 'bad' : 'text'}>
            {averageText(average)}
          </Text>
          {news && <Pill accent="violet">{news}</Pill>}
        </Column>
      </Row>
      <ThinBar fraction={average / HIGHEST_MARK} accent={look.accent} />
    </Card>
  );
}
