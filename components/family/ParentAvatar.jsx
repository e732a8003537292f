import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { useFamily, useParent } from '../../hooks/useFamily';
import { RADIUS } from '../../theme/metrics';
import { Avatar } from '../profiles/Avatar';
import { Icon } from '../ui/Icon';

const useStyles = themedStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
  },
  usual: { width: 40, height: 40 },
  large: { width: 100, height: 100 },
}));

/** The parent's photo or initials, or an outline until one of them is set. */
export function ParentAvatar({ size = 'usual' }) {
  const styles = useStyles();
  const [firstChild] = useFamily();
  const { name, photoPath } = useParent() ?? {};
  if (name || photoPath) {
    // A photo is cached under a profile.
    const profile = { id: firstChild.id, studentName: name ?? '', photoPath, colour: 'slate' };
    return <Avatar profile={profile} size={size} />;
  }
  return (
    <View style={[styles.disc, styles[size]]}>
      <Icon name="person" size={size === 'large' ? 'hero' : 'large'} tone="onPrimary" />
    </View>
  );
}
