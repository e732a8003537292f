import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';
import { usePalette } from '../../context/appearance';
import { Labelled, useInputStyles } from './Field';

/** The platform's own picker. `options` are pairs of a value and its label. */
export function Select({ label, hint, options, value, onChange }) {
  const styles = useInputStyles();
  const { text } = usePalette();
  return (
    <Labelled label={label} hint={hint}>
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={onChange}
        dropdownIconColor={text}
        itemStyle={{ color: text }}
        style={Platform.OS === 'web' ? styles.input : { color: text }}
      >
        {options.map(([option, title]) => (
          <Picker.Item key={option} value={option} label={title} />
        ))}
      </Picker>
    </Labelled>
  );
}
