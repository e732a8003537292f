import { useWindowDimensions } from 'react-native';
import { useWording } from '../../context/language';
import { useTermLabels } from '../../hooks/useGrades';
import { textScale } from '../../theme/typography';
import { periodsOf, WHOLE_YEAR } from '../../utils/subjects';
import { Segments } from '../ui/Choices';
import { Notice } from '../ui/Notice';

const WIDTH_FOR_NAMES = 360;

/** `yearMarks` are all of the student's, so that every page offers the same periods. */
export function PeriodFilter({ yearMarks, ...props }) {
  const TERMS = useTermLabels();
  const { GRADES } = useWording();
  const hasRoom = useWindowDimensions().width >= WIDTH_FOR_NAMES * textScale();
  const names = hasRoom ? TERMS.names : TERMS.shortNames;
  const options = periodsOf(yearMarks).map((period) => [period, names[period]]);
  return <Segments label={GRADES.period} options={Object.fromEntries(options)} {...props} />;
}

/** What a term leaves out of `marks` that the user would miss: new marks, and those of no term. */
export function OutsidePeriod({ marks, period, onChange }) {
  const { GRADES } = useWording();
  if (period === WHOLE_YEAR) return null;
  const newCount = marks.filter((mark) => mark.isNew && mark.period !== period).length;
  const termlessCount = marks.filter((mark) => !mark.period).length;
  const showYear = { title: GRADES.showYear, onPress: () => onChange(WHOLE_YEAR) };
  return (
    <>
      {newCount > 0 && (
        <Notice accent="violet" action={showYear}>
          {GRADES.newElsewhere(newCount)}
        </Notice>
      )}
      {termlessCount > 0 && <Notice>{GRADES.withoutTerm(termlessCount)}</Notice>}
    </>
  );
}
