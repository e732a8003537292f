import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { RADIUS, SPACE } from '../../theme/metrics';
import { accessibleName } from '../../utils/phrases';
import { useTintFills } from '../ui/Accented';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.chip,
  },
});

/** Names the `subjects` below 6, and gives `onOpen` their page. `whose` ends its accessible name. */
export function BelowSixLink({ subjects, whose, onOpen }) {
  const { FAMILY } = useWording();
  const text = FAMILY.belowSix(subjects.map(({ subject }) => subject));
  const [{ subjectKey, standing }] = subjects;
  const page =
    subjects.length > 1 ? PATHS.attention('belowSix') : PATHS.subject(subjectKey, standing.period);
  return (
    <Tap
      label={accessibleName(text, whose)}
      onPress={() => onOpen(page)}
      style={[styles.link, useTintFills().warning]}
    >
      <Text fills variant="strong" tone="warning">
        {text}
      </Text>
      <Icon name="chevron-right" size="medium" tone="warning" />
    </Tap>
  );
}
