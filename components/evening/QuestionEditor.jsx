import { useState } from 'react';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { saveQuestion } from '../../data/db/questions';
import { allQuestions } from '../../data/reads/overview';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { questionOf } from '../../utils/evening';
import { accessibleName } from '../../utils/phrases';
import { Button } from '../ui/Button';
import { SavingField } from '../ui/SavingField';

/** A button until there is a question, since a dozen empty fields would bury the marks. */
export function QuestionEditor({ subjectKey, subject }) {
  const { EVENING } = useWording();
  const { isPast } = useProfile();
  const select = (questions) => questionOf(questions, subjectKey);
  const question = useRead(allQuestions, undefined, { select });
  const save = useWrite(saveQuestion);
  // Once there, the field stays, also while it is emptied to be typed anew.
  const [openedBy, setOpenedBy] = useState(null);
  if (question && !openedBy) setOpenedBy('question');
  if (!openedBy) {
    return (
      !isPast && (
        <Button
          variant="plain"
          icon="edit-note"
          title={EVENING.addQuestion}
          label={accessibleName(EVENING.addQuestion, subject)}
          onPress={() => setOpenedBy('tap')}
        />
      )
    );
  }
  return (
    <SavingField
      owner={subjectKey}
      stored={question}
      onSave={(text) => save({ subjectKey, text })}
      limit={MAX_NOTE_LENGTH}
      tooLong={EVENING.questionTooLong(MAX_NOTE_LENGTH)}
      leaveQuestion={EVENING.leaveQuestion()}
      label={EVENING.question}
      aria-label={accessibleName(EVENING.question, subject)}
      placeholder={EVENING.questionPlaceholder}
      hint={!isPast && EVENING.questionHint}
      readOnly={isPast}
      autoFocus={openedBy === 'tap'}
    />
  );
}
