import { metaLine } from '../../constants/labels/common';
import { COMMUNICATIONS, DOCUMENTS } from '../../constants/labels/messages';
import { oneCommunication } from '../../data/reads/messages';
import { useRead } from '../../hooks/useRead';
import { useSeenOnPage } from '../../hooks/useSeen';
import { useToday } from '../../hooks/useToday';
import { DocumentControls } from '../documents/DocumentControls';
import { StudentPage } from '../shell/Page';
import { NewsPill } from '../status/NewsPill';
import { SectionEmpty } from '../status/SectionEmpty';
import { Card } from '../ui/Card';
import { GroupHeading } from '../ui/GroupHeading';
import { Column, Row } from '../ui/Layout';
import { Scroll } from '../ui/List';
import { LinkedText } from '../ui/RichText';
import { Heading, Meta, Text } from '../ui/Text';

function Letter({ communication }) {
  const { title, date, sender, body, attachments, changedAt } = communication;
  const isNew = useSeenOnPage('communications', communication);
  return (
    <>
      <Column gap="xs">
        <Heading variant="title" selectable>
          {title || COMMUNICATIONS.untitled}
        </Heading>
        <Meta>{metaLine(sender, COMMUNICATIONS.sentAt(date, useToday()))}</Meta>
        {isNew && changedAt && (
          <Row>
            <NewsPill record={communication} />
          </Row>
        )}
      </Column>
      {body && <LinkedText variant="large">{body}</LinkedText>}
      {attachments.length > 0 && <GroupHeading title={COMMUNICATIONS.attachments} />}
      {attachments.map((document) => (
        <Card key={document.slot}>
          <Text variant="strong">{document.name.trim() || COMMUNICATIONS.unnamedAttachment}</Text>
          <DocumentControls document={document} openTitle={DOCUMENTS.open} />
        </Card>
      ))}
    </>
  );
}

export function CommunicationPage({ recordKey = '' }) {
  const communication = useRead(oneCommunication, { key: recordKey });
  return (
    <StudentPage title={COMMUNICATIONS.one} section="communications">
      <Scroll refreshes>
        {communication && <Letter communication={communication} />}
        {communication === null && (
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
