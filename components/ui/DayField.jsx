import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { useLanguage, useWording } from '../../context/language';
import { dayOf } from '../../utils/days';
import { accessibleName } from '../../utils/phrases';
import { Button } from './Button';
import { Labelled } from './Field';

/** The system's date picker: inline on iOS, and on Android a dialog in the phone's language. */
export function DayField({ label, value, onChange }) {
  const { COMMON, shortDay } = useWording();
  const language = useLanguage();
  const picker = { value: parseISO(value), onValueChange: (_, date) => onChange(dayOf(date)) };
  return (
    <Labelled label={label}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker accessibilityLabel={label} locale={language} {...picker} />
      ) : (
        <Button
          title={shortDay(value)}
          label={accessibleName(label, shortDay(value))}
          onPress={() =>
            DateTimePickerAndroid.open({ ...picker, negativeButton: { label: COMMON.cancel } })
          }
        />
      )}
    </Labelled>
  );
}
