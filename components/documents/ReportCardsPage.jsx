import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { allReportCards } from '../../data/reads/documents';
import { useRead } from '../../hooks/useRead';
import { useSeen } from '../../hooks/useSeen';
import { textScale } from '../../theme/typography';
import { MarkChip } from '../grades/MarkChip';
import { StudentPage } from '../shell/Page';
import { NewsPill } from '../status/NewsPill';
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
  mark: { marginLeft: 'auto' },
});

export function PeriodCard({ card, isNew }) {
  const { REPORT_CARDS } = useWording();
  return (
    <Card>
      <Row top>
        <Column fills>
          <Heading>{card.period}</Heading>
          <Meta>{REPORT_CARDS.published(card.publishedOn)}</Meta>
        </Column>
        {isNew && <NewsPill record={card} />}
      </Row>
      <Column gap="sm">
        {card.marks.map(({ subject, mark, value }, index) => (
          <Row key={index} wraps gap="xs">
            <Text style={[styles.subject, { flexBasis: SUBJECT_WIDTH * textScale() }]}>
              {subject}
            </Text>
            <MarkChip valueText={mark ?? ''} value={value} style={styles.mark} />
          </Row>
        ))}
      </Column>
      {card.document && (
        <DocumentControls key={card.key} document={card.document} openTitle={REPORT_CARDS.open} />
      )}
    </Card>
  );
}

export function ReportCardsPage() {
  const { REPORT_CARDS, SECTION_TITLES } = useWording();
  const { onItemsInView, isShownAsNew } = useSeen('reportCards');
  return (
    <StudentPage title={SECTION_TITLES.reportCards} section="reportCards">
      <List
        rows={useRead(allReportCards)}
        renderRow={(card) => <PeriodCard card={card} isNew={isShownAsNew(card)} />}
        onItemsInView={onItemsInView}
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
