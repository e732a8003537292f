import { useWording } from '../../context/language';
import { agreesWithStanding } from '../../utils/subjects';
import { SummaryCard } from '../ui/SummaryCard';

/** The overall average of a `summary` from `useGradeSummary`, its trend, and who is below 6. */
export function OverallCard({ summary, ...props }) {
  const { GRADES, averageText } = useWording();
  const { average, trend, belowSix, subjects, marks } = summary;
  // Where the averages on screen would give another count, the label says what it goes by.
  const belowSixLabel = subjects.every(agreesWithStanding)
    ? GRADES.subjectsBelowSix(belowSix.length)
    : GRADES.belowSixLately;
  return (
    <SummaryCard
      title={GRADES.overall}
      figure={averageText(average)}
      caption={marks.length === 0 && GRADES.emptyPeriod}
      figures={[
        trend && {
          figure: GRADES.trendFigure(trend.change),
          label: GRADES.trendSince(trend.since),
        },
        { figure: belowSix.length, label: belowSixLabel },
        { figure: marks.length, label: GRADES.marksFigure(marks.length) },
      ]}
      {...props}
    />
  );
}
