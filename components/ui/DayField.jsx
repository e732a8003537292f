import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { spoken } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { dayOf } from '../../utils/days';
import { Button } from './Button';
import { Labelled } from './Field';

/** The system's date picker: inline on iOS, and a dialog on Android. */
export function DayField({ label, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const isInline = Platform.OS === 'ios';
  const choose = (_, date) => {
    setOpen(false);
    onChange(dayOf(date));
  };
  return (
    <Labelled label={label}>
      {!isInline && (
        <Button
          title={shortDay(value)}
          label={spoken(label, shortDay(value))}
          onPress={() => setOpen(true)}
        />
      )}
      {(isInline || isOpen) && (
        <DateTimePicker
          accessibilityLabel={label}
          value={parseISO(value)}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
