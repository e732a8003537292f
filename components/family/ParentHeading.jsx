import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useFamily, useParent } from '../../hooks/useFamily';
import { SPACE } from '../../theme/metrics';
import { accessibleName } from '../../utils/phrases';
import { hasParent } from '../../utils/profiles';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Meta, Text } from '../ui/Text';
import { ParentAvatar } from './ParentAvatar';

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  words: { gap: 0 },
});

/** Heads Family with the parent's own name and photo, and opens the page that sets them. */
export function ParentHeading() {
  const { PARENT } = useWording();
  const family = useFamily();
  const name = useParent()?.name;
  const meta = (hasParent(family) ? PARENT.children : PARENT.students)(family.length);
  return (
    <Tap
      label={accessibleName(name ?? PARENT.title, meta, name && PARENT.title)}
      onPress={() => openPage(PATHS.parent)}
      style={styles.heading}
    >
      <ParentAvatar />
      <Column fills style={styles.words}>
        <Text variant="tight" numberOfLines={1}>
          {name ?? PARENT.title}
        </Text>
        <Meta variant="compact">{meta}</Meta>
      </Column>
      <Icon name="edit" size="medium" />
    </Tap>
  );
}
