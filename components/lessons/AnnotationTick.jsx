import { useProfile } from '../../context/profile';
import { annotate } from '../../data/db/annotations';
import { setFlags } from '../../data/db/flags';
import { useInstantToggle, useWrite } from '../../hooks/useWrite';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Tick';

/** Sets a `field`, `isCaughtUp` or `isBookmarked`, on all of `lessons`. A `title` shows beside it. */
export function AnnotationTick({ lessons, field, title, label = title }) {
  const { isPast } = useProfile();
  const save = useWrite(field === 'isCaughtUp' ? setFlags : annotate);
  const keys = lessons.flatMap((lesson) => lesson.keys);
  const [isChecked, toggle] = useInstantToggle(
    lessons[0].key,
    lessons.every((lesson) => lesson[field]),
    (isOn) => save({ keys, section: 'topics', kind: 'caughtUp', isOn, [field]: isOn }),
  );
  return (
    <Tick label={label} isChecked={isChecked} onToggle={toggle} disabled={isPast}>
      {title && (
        <Text variant="strong" fills>
          {title}
        </Text>
      )}
    </Tick>
  );
}
