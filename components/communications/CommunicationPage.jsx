import { useEffect } from 'react';
import { useWording } from '../../context/language';
import { setSeen } from '../../data/db/flags';
import { oneCommunication } from '../../data/reads/messages';
import { useRead } from '../../hooks/useRead';
import { useSeenOnPage } from '../../hooks/useSeen';
import { useToday } from '../../hooks/useToday';
import { useWrite } from '../../hooks/useWrite';
import { metaLine } from '../../utils/phrases';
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

/** One that came with a first download was never unread, but a sibling's copy of it may be. */
function useOpenedOnce({ key, revision }) {
  const save = useWrite(setSeen);
  useEffect(() => {
    if (!revision) save({ section: 'communications', records: [{ key, revision }] });
  }, [save, key, revision]);
}

function Letter({ communication }) {
  const { COMMUNICATIONS, DOCUMENTS } = useWording();
  const { title, date, sender, body, attachments, changedAt } = communication;
  const isNew = useSeenOnPage('communications', communication);
  useOpenedOnce(communication);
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
  const { COMMUNICATIONS } = useWording();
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
