import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { accessibleName } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { dayOf } from '../../utils/days';
import { Button } from './Button';
import { Labelled } from './Field';

/** The system's date picker: inline on iOS, and a dialog on Android. */
export function DayField({ label, value, onChange }) {
  const picker = { value: parseISO(value), onValueChange: (_, date) => onChange(dayOf(date)) };
  return (
    <Labelled label={label}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker accessibilityLabel={label} {...picker} />
      ) : (
        <Button
          title={shortDay(value)}
          label={accessibleName(label, shortDay(value))}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </Labelled>
  );
}
