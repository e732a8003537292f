import { metaLine } from '../../constants/labels/common';
import { momentText } from '../../constants/labels/dates';
import { COMMUNICATIONS, DOCUMENTS } from '../../constants/labels/messages';
import { oneCommunication } from '../../data/reads/messages';
import { useRead } from '../../hooks/useRead';
import { useSeenOnPage } from '../../hooks/useSeen';
import { useToday } from '../../hooks/useToday';
import { DocumentControls } from '../documents/DocumentControls';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { Card } from '../ui/Card';
import { GroupHeading } from '../ui/GroupHeading';
import { Column } from '../ui/Layout';
import { Scroll } from '../ui/List';
import { LinkedText } from '../ui/RichText';
import { Heading, Meta, Text } from '../ui/Text';

function Letter({ notice: { title, date, sender, body, attachments } }) {
  return (
    <>
      <Column gap="xs">
        <Heading variant="title" selectable>
          {title || COMMUNICATIONS.untitled}
        </Heading>
        <Meta>{metaLine(sender, momentText(date, useToday()))}</Meta>
      </Column>
      {body && <LinkedText variant="large">{body}</LinkedText>}
      {attachments.length > 0 && <GroupHeading title={COMMUNICATIONS.attachments} />}
      {attachments.map((document) => (
        <Card key={document.slot}>
          <Text variant="strong">{document.name}</Text>
          <DocumentControls document={document} openTitle={DOCUMENTS.open} />
        </Card>
      ))}
    </>
  );
}

export function CommunicationPage({ recordKey = '' }) {
  const notice = useRead(oneCommunication, { key: recordKey });
  useSeenOnPage('communications', notice);
  return (
    <StudentPage title={COMMUNICATIONS.one} section="communications">
      <Scroll refreshes>
        {notice && <Letter notice={notice} />}
        {notice === null && (
          <SectionEmpty
            section="communications"
            icon="campaign"
            title={COMMUNICATIONS.gone}
            hint={COMMUNICATIONS.goneHint}
          />
        )}
      </Scroll>
    </StudentPage>
  );
}
