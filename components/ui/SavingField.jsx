import { useRef, useState } from 'react';
import { useWording } from '../../context/language';
import { Field } from './Field';
import { LeaveGuard } from './LeaveGuard';

/**
 * A `Field` that stores as the user types, with no button to forget. `onSave` says whether it did.
 * `owner` names what the text belongs to. Past `limit` it shows `tooLong` and saves nothing, and
 * leaving with unsaved text asks `leaveQuestion`, the props of a `Confirmation`.
 */
export function SavingField({ owner, stored, onSave, limit, tooLong, leaveQuestion, ...props }) {
  const { FAILURES } = useWording();
  const [draft, setDraft] = useState(null);
  const [saveFailed, setSaveFailed] = useState(false);
  const pending = useRef(null);

  const isTooLong = draft?.text.length > limit;
  const isUnsaved = isTooLong || saveFailed;
  const showsDraft = draft && (isUnsaved || draft.owner === owner);

  // What is typed during a save goes into the next one together, so the store never falls behind.
  async function saveLatest() {
    const latest = pending.current;
    const isSaved = await latest.onSave(latest.text.trim());
    if (pending.current !== latest) return saveLatest();
    pending.current = null;
    return setSaveFailed(!isSaved);
  }

  function change(text) {
    const next = { owner, text, onSave };
    setDraft(next);
    if (text.length > limit) return;
    const isSaving = pending.current !== null;
    pending.current = next;
    if (!isSaving) saveLatest();
  }

  return (
    <>
      <Field
        multiline
        error={isTooLong ? tooLong : saveFailed && FAILURES.notSaved}
        value={showsDraft ? draft.text : stored}
        onChangeText={change}
        {...props}
      />
      <LeaveGuard isOn={isUnsaved} {...leaveQuestion} />
    </>
  );
}
