import { useState } from 'react';
import { saveTarget } from '../data/db/gradeChoices';
import { subjectTargets } from '../data/reads/grades';
import { DEFAULT_TARGET } from '../utils/targets';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

/** A subject's `target` and `nextWeight`, undefined until read. A change shows before it is saved. */
export function useTarget(subjectKey) {
  const targets = useRead(subjectTargets);
  const save = useWrite(saveTarget);
  const [changed, setChanged] = useState(null);
  const stored =
    targets && (targets.find((row) => row.subjectKey === subjectKey) ?? DEFAULT_TARGET);
  const goal = changed ?? stored;
  async function change(fields) {
    const next = { ...goal, ...fields };
    setChanged(next);
    const isSaved = await save({ subjectKey, target: next.target, nextWeight: next.nextWeight });
    if (!isSaved) setChanged(null);
  }
  return [goal, change];
}
