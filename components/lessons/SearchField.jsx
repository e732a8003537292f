import { TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../config/limits';
import { LESSONS } from '../../constants/labels/lessons';
import { themedStyles, usePalette } from '../../context/appearance';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { TYPE_SCALE } from '../../theme/typography';
import { GlyphButton } from '../ui/Button';
import { useInputStyles } from '../ui/Field';
import { Icon } from '../ui/Icon';

const useStyles = themedStyles((palette) => ({
  box: { position: 'relative', justifyContent: 'center' },
  input: {
    fontSize: TYPE_SCALE.tight.style.fontSize,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: TOUCH_TARGET,
    borderRadius: RADIUS.sheet,
    borderColor: palette.hairline,
  },
  lens: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));

export function SearchField({ value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={LESSONS.search}
        placeholder={LESSONS.search}
        placeholderTextColor={usePalette().secondary}
        value={value}
        onChangeText={onChange}
        maxFontSizeMultiplier={TYPE_SCALE.tight.maxScale}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[useInputStyles().input, styles.input]}
      />
      <View style={styles.lens}>
        <Icon name="search" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <GlyphButton icon="close" label={LESSONS.clearSearch} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}
