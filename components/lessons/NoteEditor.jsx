import { useRef, useState } from 'react';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { FAILURES } from '../../constants/labels/failures';
import { LESSONS } from '../../constants/labels/lessons';
import { useProfile } from '../../context/profile';
import { annotate } from '../../data/db/annotations';
import { useWrite } from '../../hooks/useWrite';
import { Field } from '../ui/Field';

/** Stores as the user types, with no button to forget. */
export function NoteEditor({ lesson }) {
  const { isPast } = useProfile();
  const save = useWrite(annotate);
  const [draft, setDraft] = useState(null);
  const [saveFailed, setSaveFailed] = useState(false);

  const unsaved = useRef(null);

  // What is typed during a save goes into the next one together, so the store never falls behind.
  async function saveLatest() {
    const note = unsaved.current;
    const isSaved = await save({ keys: lesson.keys, note: note.trim() });
    if (unsaved.current !== note) return saveLatest();
    unsaved.current = null;
    return setSaveFailed(!isSaved);
  }

  function change(note) {
    setDraft(note);
    if (note.length > MAX_NOTE_LENGTH) return;
    const isSaving = unsaved.current !== null;
    unsaved.current = note;
    if (!isSaving) saveLatest();
  }

  if (isPast && !lesson.note) return null;
  return (
    <Field
      multiline
      label={LESSONS.myNote}
      placeholder={LESSONS.notePlaceholder}
      hint={!isPast && LESSONS.noteHint}
      error={
        draft?.length > MAX_NOTE_LENGTH
          ? LESSONS.noteTooLong(MAX_NOTE_LENGTH)
          : saveFailed && FAILURES.notSaved
      }
      readOnly={isPast}
      value={draft ?? lesson.note}
      onChangeText={change}
    />
  );
}
