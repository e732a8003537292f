import { StyleSheet } from 'react-native';
import { COMMON, metaLine, accessibleName } from '../../constants/labels/common';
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

const styles = StyleSheet.create({
  headline: { justifyContent: 'space-between', columnGap: SPACE.sm, rowGap: 0 },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 110, minWidth: 0 },
  subjectAlone: { flexBasis: '100%' },
  figure: { alignItems: 'baseline' },
  smallPrint: { flexShrink: 1, minWidth: 0 },
});

/** A subject and its average. `details` are further lines of small print. */
export function SubjectAverageCard({ summary, period, details = [] }) {
  const { subjectKey, subject, average, markCount, newCount, latestMarks } = summary;
  const look = subjectLook(subjectKey);
  const marks = metaLine(GRADES.markCount(markCount), GRADES.latest(latestMarks));
  const news = newCount > 0 && COMMON.newCount(newCount);
  const isStacked = hasLargeText();
  return (
    <Card
      label={accessibleName(
        subject,
        `${GRADES.average} ${averageText(average)}`,
        news,
        marks,
        ...details,
      )}
      onPress={() => openPage(PATHS.subject(subjectKey, period))}
    >
      <Row top>
        {!isStacked && <IconSquare {...look} />}
        <Column fills>
          <Row wraps style={styles.headline}>
            <Text variant="heading" style={[styles.subject, isStacked && styles.subjectAlone]}>
              {subject}
            </Text>
            <Row gap="xs" style={styles.figure}>
              <Meta>{GRADES.average}</Meta>
              <Text variant="title" tone={isFailing(average) ? 'bad' : 'text'}>
                {averageText(average)}
              </Text>
            </Row>
          </Row>
          <Row wraps={isStacked} gap="sm">
            {news && <Pill accent="violet">{news}</Pill>}
            <Meta style={styles.smallPrint}>{marks}</Meta>
          </Row>
          {details.map((line, index) => (
            <Meta key={index}>{line}</Meta>
          ))}
        </Column>
      </Row>
      <ThinBar fraction={average / HIGHEST_MARK} accent={look.accent} />
    </Card>
  );
}
