import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { SPACE } from '../../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Heading, Text } from './Text';

const useStyles = themedStyles((palette) => ({
  room: { paddingVertical: SPACE.section * 2, paddingHorizontal: SPACE.gutter },
  circle: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.cardHigh,
  },
}));

/** The one shape of every empty, loading and error state. */
export function Placeholder({ icon, title, hint, action, children }) {
  const styles = useStyles();
  return (
    <Column centred gap="md" style={styles.room}>
      <View style={styles.circle}>
        <Icon name={icon} size="hero" tone="primary" />
      </View>
      <Heading centred>{title}</Heading>
      {hint && (
        <Text tone="secondary" centred>
          {hint}
        </Text>
      )}
      {action && <Button variant="filled" {...action} />}
      {children}
    </Column>
  );
}
