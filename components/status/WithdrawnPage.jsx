import { useWording } from '../../context/language';
import { SECTION_NAMES } from '../../contract/sections';
import { withdrawnRecords } from '../../data/reads/withdrawn';
import { usePagedRead } from '../../hooks/useRead';
import { metaLine } from '../../utils/phrases';
import { ordinaryName } from '../../utils/subjectNames';
import { MarkChip } from '../grades/MarkChip';
import { StudentPage } from '../shell/Page';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { List, Spaced } from '../ui/List';
import { Placeholder } from '../ui/Placeholder';
import { Meta, Text } from '../ui/Text';

const RECORDS_PER_PAGE = 40;

const subjectOf = ({ subject }) => subject && ordinaryName(subject);

/** A record's own words. */
const TEXTS = {
  grades: (mark) => mark.comment,
  homework: (item) => item.text,
  topics: (lesson) => lesson.topic,
  attendance: (event, eventNames) => metaLine(eventNames[event.type], event.reason),
  notes: (note) => note.text,
  reportCards: (card) =>
    [card.period, ...JSON.parse(card.marks).map((each) => metaLine(each.subject, each.mark))].join(
      '\n',
    ),
  communications: ({ title, body }) => [title, body].filter(Boolean).join('\n'),
};

function RecordCard({ section, record }) {
  const { WITHDRAWN, shortDay } = useWording();
  const text = TEXTS[section](record, WITHDRAWN.events);
  return (
    <Card row>
      <Column fills>
        {record.subject && <Text variant="strong">{subjectOf(record)}</Text>}
        {text && <Text selectable>{text}</Text>}
        <Meta>{metaLine(shortDay(record.day), record.teacher ?? record.sender)}</Meta>
      </Column>
      {section === 'grades' && <MarkChip valueText={record.valueText} value={record.value} />}
    </Card>
  );
}

/** What the register has withdrawn of a section wholesale, to read only. */
export function WithdrawnPage({ section: linked }) {
  const { WITHDRAWN } = useWording();
  const section = SECTION_NAMES.includes(linked) ? linked : SECTION_NAMES[0];
  const [page, loadMore] = usePagedRead(withdrawnRecords, { section }, RECORDS_PER_PAGE);
  return (
    <StudentPage title={WITHDRAWN.title} section={section}>
      <List
        rows={page?.items}
        renderRow={(record) => <RecordCard section={section} record={record} />}
        onEndReached={loadMore}
        header={
          page?.items.length > 0 && (
            <Spaced>
              <Text tone="secondary">{WITHDRAWN.hint}</Text>
            </Spaced>
          )
        }
        empty={<Placeholder icon="history" title={WITHDRAWN.empty} />}
      />
    </StudentPage>
  );
}
