import { TextInput } from 'react-native';
import { themedStyles, usePalette } from '../../context/appearance';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { RADIUS, SPACE } from '../../theme/metrics';
import { TYPE_SCALE } from '../../theme/typography';
import { Column, Row } from './Layout';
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
  invalid: { borderColor: palette.accents.bad.ink },
}));

export function Labelled({ label, hint, error, children }) {
  useScreenReaderMessage(error);
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="bad">
          {error}
        </Text>
      ) : null}
      <Meta>{hint}</Meta>
    </Column>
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
            error && styles.invalid,
          ]}
          {...props}
        />
        {trailing}
      </Row>
    </Labelled>
  );
}
