import { useProfile } from '../../context/profile';
import { useInstantToggle, useWrite } from '../../hooks/useWrite';
import { Tick } from '../ui/Tick';

/** Ticked when all of `lessons` are caught up. `change` is one of those in `data/db/caughtUp`. */
export function CaughtUpTick({ lessons, change, ...props }) {
  const { isPast } = useProfile();
  const save = useWrite(change);
  const [isChecked, toggle] = useInstantToggle(
    lessons[0].key,
    lessons.every((lesson) => lesson.isCaughtUp),
    (isOn) => save({ keys: lessons.flatMap((lesson) => lesson.keys), isOn }),
  );
  return <Tick isChecked={isChecked} onToggle={toggle} disabled={isPast} {...props} />;
}
