import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { ICON_SIZE } from '../../theme/metrics';
import { useToneStyles } from './Text';

/** A Material icon, by its name at https://icons.expo.fyi. Screen readers skip it. */
export function Icon({ name, size = 'large', tone = 'secondary' }) {
  const tones = useToneStyles();
  const side = ICON_SIZE[size];
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={side}
      style={[{ width: side, lineHeight: side }, tones[tone]]}
    />
  );
}
