import { StyleSheet } from 'react-native';
import glyphs from '../../generated/icons.json';
import { ICON_SIZE } from '../../theme/metrics';
import { Text } from './elements';
import { useToneStyles } from './Text';

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(ICON_SIZE).map(([name, size]) => [
      name,
      {
        fontFamily: 'DiaryIcons',
        fontSize: size,
        lineHeight: size,
        width: size,
        userSelect: 'none',
      },
    ]),
  ),
);

/** A Material icon. Its name must be in `theme/iconNames.js`, from which the font is cut. */
export function Icon({ name, size = 'large', tone = 'secondary' }) {
  const tones = useToneStyles();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles[size], tones[tone]]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
