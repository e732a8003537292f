import { useState } from 'react';
import { useDiary } from '../context/diary';
import { useProfile } from '../context/profile';
import { showFailure } from '../context/toasts';
import { savePeriod } from '../data/db/gradeChoices';
import { WHOLE_YEAR } from '../utils/subjects';

/** The period that Grades shows. A choice shows at once, and is remembered for the profile. */
export function useChosenPeriod() {
  const { household } = useDiary();
  const { id, period: stored } = useProfile();
  const [chosen, setChosen] = useState(null);
  function choose(period) {
    setChosen(period);
    household.change((sql) => savePeriod(sql, id, period)).catch(showFailure);
  }
  return [chosen ?? stored ?? WHOLE_YEAR, choose];
}
