import { StyleSheet } from 'react-native';
import { SECTION_TITLES } from '../../constants/labels/common';
import { GRADES } from '../../constants/labels/grades';
import { REPORT_CARDS } from '../../constants/labels/messages';
import { allReportCards } from '../../data/reads/documents';
import { useRead } from '../../hooks/useRead';
import { textScale } from '../../theme/typography';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { List } from '../ui/List';
import { Heading, Meta, Text } from '../ui/Text';
import { DocumentControls } from './DocumentControls';

/** With less room than this for the subject, its mark goes under it. */
const SUBJECT_WIDTH = 100;

const styles = StyleSheet.create({
  subject: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  mark: { marginLeft: 'auto', maxWidth: '100%' },
});

function PeriodCard({ card }) {
  return (
    <Card>
      <Column>
        <Heading>{card.period}</Heading>
        <Meta>{REPORT_CARDS.published(card.publishedOn)}</Meta>
      </Column>
      <Column gap="sm">
        {card.marks.map(({ subject, mark }, index) => (
          <Row key={index} wraps top gap="xs">
            <Text style={[styles.subject, { flexBasis: SUBJECT_WIDTH * textScale() }]}>
              {subject}
            </Text>
            <Text variant="strong" style={styles.mark}>
              {mark ?? GRADES.blankMark}
            </Text>
          </Row>
        ))}
      </Column>
      {card.document && (
        <DocumentControls key={card.key} document={card.document} openTitle={REPORT_CARDS.open} />
      )}
    </Card>
  );
}

const renderRow = (card) => <PeriodCard card={card} />;

export function ReportCardsPage() {
  return (
    <StudentPage title={SECTION_TITLES.reportCards} section="reportCards">
      <List
        rows={useRead(allReportCards)}
        renderRow={renderRow}
        header={<SectionNotices section="reportCards" />}
        empty={
          <SectionEmpty
            section="reportCards"
            icon="description"
            title={REPORT_CARDS.empty}
            hint={REPORT_CARDS.emptyHint}
          />
        }
      />
    </StudentPage>
  );
}
