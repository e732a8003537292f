import { useRef, useState } from 'react';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { FAILURES } from '../../constants/labels/failures';
import { LESSONS } from '../../constants/labels/lessons';
import { useProfile } from '../../context/profile';
import { annotate } from '../../data/db/annotations';
import { useWrite } from '../../hooks/useWrite';
import { Field } from '../ui/Field';
import { LeaveGuard } from '../ui/LeaveGuard';

/** Stores as the user types, with no button to forget. */
export function NoteEditor({ lesson }) {
  const { isPast } = useProfile();
  const save = useWrite(annotate);
  const [draft, setDraft] = useState(null);
  const [saveFailed, setSaveFailed] = useState(false);
  const pending = useRef(null);

  const isTooLong = draft?.note.length > MAX_NOTE_LENGTH;
  const isUnsaved = isTooLong || saveFailed;
  // An update may join the lesson to another, and so to that one's note.
  const showsDraft = isUnsaved || `${draft?.keys}` === `${lesson.keys}`;

  // What is typed during a save goes into the next one together, so the store never falls behind.
  async function saveLatest() {
    const latest = pending.current;
    const isSaved = await save({ keys: latest.keys, note: latest.note.trim() });
    if (pending.current !== latest) return saveLatest();
    pending.current = null;
    return setSaveFailed(!isSaved);
  }

  function change(note) {
    const next = { keys: lesson.keys, note };
    setDraft(next);
    if (note.length > MAX_NOTE_LENGTH) return;
    const isSaving = pending.current !== null;
    pending.current = next;
    if (!isSaving) saveLatest();
  }

  if (isPast && !lesson.note) return null;
  return (
    <>
      <Field
        multiline
        label={LESSONS.myNote}
        placeholder={LESSONS.notePlaceholder}
        hint={!isPast && LESSONS.noteHint}
        error={isTooLong ? LESSONS.noteTooLong(MAX_NOTE_LENGTH) : saveFailed && FAILURES.notSaved}
        readOnly={isPast}
        value={showsDraft ? draft.note : lesson.note}
        onChangeText={change}
      />
      <LeaveGuard
        isOn={isUnsaved}
        title={LESSONS.leaveNoteTitle}
        message={LESSONS.leaveNoteMessage}
        confirmTitle={LESSONS.leaveNote}
      />
    </>
  );
}
