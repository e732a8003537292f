import { useWording } from '../../context/language';
import { SectionEmpty } from '../status/SectionEmpty';

/** An empty list of marks. With `hasOthers`, it is only the period that has none. */
export function NoMarks({ hasOthers }) {
  const { GRADES } = useWording();
  return (
    <SectionEmpty
      section="grades"
      icon="grade"
      title={hasOthers ? GRADES.emptyPeriod : GRADES.empty}
      hint={GRADES.emptyHint}
    />
  );
}
