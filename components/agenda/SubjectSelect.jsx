import { useWording } from '../../context/language';
import { subjectNames } from '../../data/reads/grades';
import { useRead } from '../../hooks/useRead';
import { Select } from '../ui/Select';

/** One of the student's subjects, or none. `value` and a choice are `{ subjectKey, subject }`. */
export function SubjectSelect({ value, onChange, hint }) {
  const { AGENDA, HOMEWORK } = useWording();
  const known = useRead(subjectNames) ?? [];
  // A task keeps its subject when the register no longer names it.
  const names = new Map(
    [...known, value]
      .filter((each) => each.subjectKey)
      .map((each) => [each.subjectKey, each.subject]),
  );
  return (
    <Select
      label={HOMEWORK.subject}
      hint={hint}
      options={[['', AGENDA.noSubject], ...names]}
      value={value.subjectKey ?? ''}
      onChange={(key) => onChange({ subjectKey: key || null, subject: names.get(key) ?? null })}
    />
  );
}
