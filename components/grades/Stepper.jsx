import { StyleSheet } from 'react-native';
import { hasLargeText } from '../../theme/typography';
import { GlyphButton } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({
  value: { minWidth: 36 },
});

/** Steps through `choices`, which ascend. `words` are its `label`, `lower` and `raise`. */
export function Stepper({ words, choices, value, format, onChange, children }) {
  const lower = choices.filter((choice) => choice < value).at(-1);
  const higher = choices.find((choice) => choice > value);
  const isStacked = hasLargeText();
  const step = (icon, label, choice) => (
    <GlyphButton
      icon={icon}
      tone="primary"
      label={label}
      disabled={choice === undefined}
      onPress={() => onChange(choice)}
    />
  );
  return (
    <Row wraps={isStacked} gap="xs">
      <Text variant="strong" fills={!isStacked}>
        {words.label}
      </Text>
      <Row gap="hair">
        {step('remove-circle-outline', words.lower, lower)}
        <Text variant="heading" centred style={styles.value}>
          {format(value)}
        </Text>
        {step('add-circle-outline', words.raise, higher)}
        {children}
      </Row>
    </Row>
  );
}
