import { View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { themedStyles } from '../../context/appearance';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { openPage } from '../../hooks/navigation';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useIsOffline } from '../../hooks/useStore';
import { useLastSynced } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { SPACE } from '../../theme/metrics';
import { yearsOf } from '../../utils/profiles';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const useStyles = themedStyles(({ accents }) => ({
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    backgroundColor: accents.neutral.tint,
  },
  shrinks: { flexShrink: 1 },
  standing: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
}));

export const signInAction = ({ STATUS }, accountId) => ({
  title: STATUS.signInAgain,
  onPress: () => openPage(PATHS.signInAgain(accountId)),
});

/** The age of a section, or of the oldest one when none is named. */
export function useAgeText(section, describe) {
  const { STATUS } = useWording();
  const syncedAt = useLastSynced(section);
  const today = useToday();
  return syncedAt === undefined ? '' : (describe ?? STATUS.lastUpdated)(syncedAt, today);
}

/** One line from edge to edge, so that a small screen keeps its room. */
function OfflineBanner({ section }) {
  const { STATUS } = useWording();
  const styles = useStyles();
  const message = useAgeText(section, STATUS.offlineBanner);
  useScreenReaderMessage(message);
  return (
    <View style={styles.offline}>
      <Icon name="cloud-off" size="small" />
      <Text variant="banner" style={styles.shrinks}>
        {message}
      </Text>
    </View>
  );
}

const hasStanding = (profile) =>
  Boolean(profile.isPast || !profile.isListed || profile.account.lastAuthError || profile.isClosed);

/** Why the profile in scope is not being updated, if it is not. */
export function StandingNotice() {
  const labels = useWording();
  const { STATUS } = labels;
  const { household } = useDiary();
  const profile = useProfile();
  if (profile.isPast) {
    const onPress = () =>
      household.activate(yearsOf(household.state.get().profiles, profile)[0].id);
    return (
      <Notice isPinned icon="history" accent="gold" action={{ title: STATUS.currentYear, onPress }}>
        {STATUS.pastYear(profile.schoolYear)}
      </Notice>
    );
  }
  if (!profile.isListed)
    return (
      <Notice isPinned accent="gold">
        {STATUS.unlisted}
      </Notice>
    );
  if (profile.account.lastAuthError) {
    return (
      <Notice isPinned icon="lock" accent="bad" action={signInAction(labels, profile.accountId)}>
        {STATUS.signInNeeded}
      </Notice>
    );
  }
  return (
    profile.isClosed && (
      <Notice isPinned icon="history">
        {STATUS.closed}
      </Notice>
    )
  );
}

export function Banners({ section }) {
  const profile = useProfile();
  const isOffline = useIsOffline();
  const styles = useStyles();
  if (!isOffline && !hasStanding(profile)) return null;
  return (
    <View role="status">
      {isOffline && <OfflineBanner section={section} />}
      {hasStanding(profile) && (
        <View style={styles.standing}>
          <StandingNotice />
        </View>
      )}
    </View>
  );
}
