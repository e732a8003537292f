import { StyleSheet, View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useMissedTitle } from '../../hooks/useMissedTitle';
import { SPACE } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', marginLeft: SPACE.xs, marginRight: -SPACE.md },
  shortcut: { alignItems: 'center', paddingTop: SPACE.xs, paddingHorizontal: SPACE.xs },
  wrapping: { flexShrink: 1, maxWidth: 124, paddingHorizontal: SPACE.hair },
});

function Shortcut({ icon, title, path, style }) {
  return (
    <Tap label={title} onPress={() => openPage(path)} style={[styles.shortcut, style]}>
      <Icon name={icon} size="medium" tone="primary" />
      <Text variant="compact" centred numberOfLines={3}>
        {title}
      </Text>
    </Tap>
  );
}

export function Shortcuts() {
  const { LESSONS, TIMETABLE } = useWording();
  return (
    <View style={styles.row}>
      <Shortcut icon="calendar-view-week" title={TIMETABLE.title} path={PATHS.timetable} />
      <Shortcut icon="menu-book" title={LESSONS.bySubject} path={PATHS.taughtSubjects} />
      <Shortcut
        icon="event-busy"
        title={useMissedTitle()}
        path={PATHS.missed()}
        style={styles.wrapping}
      />
      <Shortcut icon="bookmark-border" title={LESSONS.saved} path={PATHS.saved} />
    </View>
  );
}
