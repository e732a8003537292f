import { TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../config/limits';
import { themedStyles, usePalette } from '../../context/appearance';
import { useWording } from '../../context/language';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { TYPE_SCALE } from '../../theme/typography';
import { GlyphButton } from './Button';
import { useInputStyles } from './Field';
import { Icon } from './Icon';

const useStyles = themedStyles((palette) => ({
  box: { justifyContent: 'center' },
  input: {
    fontSize: TYPE_SCALE.banner.style.fontSize,
    minHeight: TOUCH_TARGET,
    width: '100%',
    paddingLeft: 36,
    paddingRight: 0,
    borderRadius: RADIUS.sheet,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  filled: { paddingRight: TOUCH_TARGET },
  lens: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));

export function SearchField({ label, placeholder = label, value, onChange, style }) {
  const { COMMON } = useWording();
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={usePalette().secondary}
        value={value}
        onChangeText={onChange}
        maxFontSizeMultiplier={TYPE_SCALE.banner.maxScale}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[useInputStyles().input, styles.input, value !== '' && styles.filled]}
      />
      <View style={styles.lens}>
        <Icon name="search" size="medium" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <GlyphButton icon="close" label={COMMON.clearSearch} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}
