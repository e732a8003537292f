import { TextInput, View } from 'react-native';
import { themedStyles, usePalette } from '../../context/appearance';
import { useKeepInView } from '../../context/keepInView';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { RADIUS, SPACE } from '../../theme/metrics';
import { TYPE_SCALE } from '../../theme/typography';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Meta, Text } from './Text';

export const useInputStyles = themedStyles((palette) => ({
  input: {
    fontFamily: TYPE_SCALE.large.style.fontFamily,
    fontSize: TYPE_SCALE.large.style.fontSize,
    minHeight: 48,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    borderColor: palette.outline,
    backgroundColor: palette.page,
    color: palette.text,
  },
  fills: { flex: 1 },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  // Longer text scrolls inside, so that the field and its message fit above the keyboard.
  capped: { maxHeight: 176 },
  block: { gap: SPACE.xs },
  invalid: { borderColor: palette.accents.bad.ink },
}));

export function Labelled({ label, hint, error, children }) {
  const { ref, show, release } = useKeepInView(error);
  useScreenReaderMessage(error);
  return (
    <View ref={ref} onFocus={show} onBlur={release} style={useInputStyles().block}>
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="bad">
          {error}
        </Text>
      ) : null}
      <Meta>{hint}</Meta>
    </View>
  );
}

/** Why a form was refused as a whole. It goes under the last field. */
export function FormFailure({ message, hint }) {
  const { ref } = useKeepInView(message);
  return (
    <View ref={ref} style={useInputStyles().block}>
      <Notice accent="bad" icon="error-outline">
        {message}
      </Notice>
      <Meta>{hint}</Meta>
    </View>
  );
}

export function Field({ label, hint, error, trailing, ...props }) {
  const styles = useInputStyles();
  const { secondary } = usePalette();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Row gap="xs">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={secondary}
          style={[
            styles.input,
            styles.fills,
            props.multiline && styles.multiline,
            props.multiline && !props.readOnly && styles.capped,
            error && styles.invalid,
          ]}
          {...props}
        />
        {trailing}
      </Row>
    </Labelled>
  );
}
