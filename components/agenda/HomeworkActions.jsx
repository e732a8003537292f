import { View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { openPage } from '../../hooks/navigation';
import { useFirstDayAhead } from '../../hooks/useToday';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';

const ADD_SIZE = 52;
const FLOATING = { position: 'absolute', bottom: SPACE.md, boxShadow: '0 2px 6px #00000040' };

const useStyles = themedStyles((palette) => ({
  add: {
    ...FLOATING,
    right: SPACE.gutter,
    width: ADD_SIZE,
    height: ADD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.primary,
  },
  news: { ...FLOATING, left: SPACE.gutter, maxWidth: '68%' },
  room: { height: ADD_SIZE },
}));

/** Lets a list's last row scroll clear of the floating buttons. */
export function RoomForActions() {
  return <View style={useStyles().room} />;
}

/** What floats over the week: the way to new homework that it does not show, and to a new task. */
export function HomeworkActions({ day, newCount }) {
  const { HOMEWORK, TASKS } = useWording();
  const styles = useStyles();
  const { isPast } = useProfile();
  const firstDay = useFirstDayAhead();
  return (
    <>
      {newCount > 0 && (
        <Button
          isPinned
          title={HOMEWORK.newElsewhere(newCount)}
          onPress={() => openPage(PATHS.homeworkNews)}
          style={styles.news}
        />
      )}
      {!isPast && (
        <Tap
          label={TASKS.add}
          onPress={() => openPage(PATHS.task({ day: day > firstDay ? day : firstDay }))}
          style={styles.add}
        >
          <Icon name="add" tone="onPrimary" />
        </Tap>
      )}
    </>
  );
}
