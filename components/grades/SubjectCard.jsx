import { useWording } from '../../context/language';
import { useSetting } from '../../hooks/useStore';
import { exclusionOf, roundedAverageOf } from '../../utils/averages';
import { marksOfPeriod, standingOf } from '../../utils/subjects';
import { SummaryCard } from '../ui/SummaryCard';
import { useStandingText } from './SubjectRow';

/** A subject's average in a period, and its written and oral ones. `marks` are the whole year's. */
export function SubjectCard({ marks, period }) {
  const { GRADES, averageText } = useWording();
  const method = useSetting('averageMethod');
  const shown = marksOfPeriod(marks, period);
  const average = roundedAverageOf(shown, method);
  const countedCount = shown.filter((mark) => !exclusionOf(mark, method)).length;
  function ofKind(kind) {
    const own = shown.filter((mark) => mark.kind === kind);
    return { figure: averageText(roundedAverageOf(own, method)), label: GRADES.kinds[kind] };
  }
  return (
    <SummaryCard
      title={GRADES.methods[method]}
      figure={averageText(average)}
      caption={useStandingText({ average, standing: standingOf(marks, method) })}
      figures={[
        ofKind('written'),
        ofKind('oral'),
        {
          figure: GRADES.countedFigure(countedCount, shown.length),
          label: GRADES.countedMarks(shown.length),
        },
      ]}
    />
  );
}
