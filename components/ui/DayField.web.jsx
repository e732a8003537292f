import { unstable_createElement as createDomElement } from 'react-native';
import { useWording } from '../../context/language';
import { isCalendarDay } from '../../utils/days';
import { Labelled, useInputStyles } from './Field';

function DateInput(props) {
  return createDomElement('input', { type: 'date', ...props });
}

/** A browser orders the field's digits by its own language, so the day is also given in words. */
export function DayField({ label, value, onChange }) {
  const { longDay } = useWording();
  // A date passes through year 0002 and the like while it is typed.
  const choose = ({ target }) =>
    isCalendarDay(target.value) && target.value >= '1000' && onChange(target.value);
  return (
    <Labelled label={label} hint={longDay(value)}>
      <DateInput
        aria-label={label}
        defaultValue={value}
        onChange={choose}
        style={useInputStyles().input}
      />
    </Labelled>
  );
}
