import { useState } from 'react';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { FAILURES } from '../../constants/labels/failures';
import { LESSONS } from '../../constants/labels/lessons';
import { useProfile } from '../../context/profile';
import { annotate } from '../../data/db/annotations';
import { useWrite } from '../../hooks/useWrite';
import { Field } from '../ui/Field';

/** Each keystroke is stored as it comes, so there is no moment at which text could be lost. */
export function NoteEditor({ lesson }) {
  const { isPast } = useProfile();
  const save = useWrite(annotate);
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);

  async function change(note) {
    setDraft(note);
    if (note.length > MAX_NOTE_LENGTH) return setError(LESSONS.noteTooLong(MAX_NOTE_LENGTH));
    const isSaved = await save({ lessons: [lesson], note: note.trim() });
    return setError(isSaved ? null : FAILURES.storage);
  }

  if (isPast && !lesson.note) return null;
  return (
    <Field
      multiline
      label={LESSONS.myNote}
      placeholder={LESSONS.notePlaceholder}
      hint={!isPast && LESSONS.noteHint}
      error={error}
      readOnly={isPast}
      value={draft ?? lesson.note}
      onChangeText={change}
    />
  );
}
