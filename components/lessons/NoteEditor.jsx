import { MAX_NOTE_LENGTH } from '../../config/limits';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { annotate } from '../../data/db/annotations';
import { useWrite } from '../../hooks/useWrite';
import { SavingField } from '../ui/SavingField';

export function NoteEditor({ lesson: { keys, note } }) {
  const { LESSONS } = useWording();
  const { isPast } = useProfile();
  const save = useWrite(annotate);
  if (isPast && !note) return null;
  return (
    <SavingField
      // An update may join the lesson to another, and so to that one's note.
      owner={`${keys}`}
      stored={note}
      onSave={(text) => save({ keys, note: text })}
      limit={MAX_NOTE_LENGTH}
      tooLong={LESSONS.noteTooLong(MAX_NOTE_LENGTH)}
      leaveQuestion={{
        title: LESSONS.leaveNoteTitle,
        message: LESSONS.leaveNoteMessage,
        confirmTitle: LESSONS.leaveNote,
      }}
      label={LESSONS.myNote}
      placeholder={LESSONS.notePlaceholder}
      hint={!isPast && LESSONS.noteHint}
      readOnly={isPast}
    />
  );
}
