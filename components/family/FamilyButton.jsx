import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { childDigest } from '../../data/reads/family';
import { openPage } from '../../hooks/navigation';
import { useFamily } from '../../hooks/useFamily';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useReadOfEach } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { concernsOf, isSerious } from '../../utils/family';
import { accessibleName } from '../../utils/phrases';
import { displayName } from '../../utils/profiles';
import { CountBadge } from '../ui/Accented';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -2, right: -4 },
});

/** The other children with a serious concern, or whose account has stopped updating unnoticed. */
function useOthersInNeed() {
  const { studentId, accountId } = useProfile();
  const today = useToday();
  const hasPainted = useHasPainted();
  const others = useFamily().filter((child) => hasPainted && child.studentId !== studentId);
  // A sibling's read that fails must not take down the frame around this child's screens.
  const digests = useReadOfEach(childDigest, others, { today }, { throwOnError: false });
  return others.filter(
    (child, index) =>
      (child.account.lastAuthError && child.accountId !== accountId) ||
      (digests[index] && concernsOf(digests[index], { today }).some(isSerious)),
  );
}

/** Opens Family from a parent's header, and counts the other children who need attention. */
export function FamilyButton() {
  const { FAMILY } = useWording();
  const names = useOthersInNeed().map(displayName);
  return (
    <Tap
      label={accessibleName(FAMILY.myChildren, names.length > 0 && FAMILY.needAttention(names))}
      onPress={() => openPage(PATHS.family)}
      style={styles.button}
    >
      <Icon name="family-restroom" tone="text" />
      <CountBadge count={names.length} style={styles.badge} />
    </Tap>
  );
}
