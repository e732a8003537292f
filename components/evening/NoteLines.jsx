import { useWording } from '../../context/language';
import { metaLine } from '../../utils/phrases';
import { Pill } from '../ui/Accented';
import { Column, Row } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';

/** Each note says first whom it is for, so that a class's never reads as the student's. */
export function NoteLines({ notes: { shown, moreCount } }) {
  const { EVENING, NOTES, shortDay } = useWording();
  return (
    <>
      {shown.map(({ key, kind, text, date, teacher }) => (
        <Column key={key}>
          <Row>
            <Pill accent={kind === 'individual' ? 'orange' : 'neutral'}>{NOTES.kind(kind)}</Pill>
          </Row>
          <Text>{text}</Text>
          <Text tone="secondary">{metaLine(shortDay(date), teacher)}</Text>
        </Column>
      ))}
      <Meta>{moreCount > 0 && EVENING.moreNotes(moreCount)}</Meta>
    </>
  );
}
