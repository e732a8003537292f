import { router } from 'expo-router';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { ProfileScope, useProfile } from '../../context/profile';
import { goBack, useChooseProfile } from '../../hooks/navigation';
import { FIRST_SCREEN_READS } from '../../hooks/opening';
import { useReadAhead } from '../../hooks/useRead';
import { useHousehold } from '../../hooks/useStore';
import { useNewsCounts } from '../../hooks/useSyncStatus';
import { hasLargeText } from '../../theme/typography';
import { sumOf } from '../../utils/lists';
import { accessibleName, metaLine } from '../../utils/phrases';
import { currentProfiles, hasFamily, hasLookalike } from '../../utils/profiles';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';
import { Meta } from '../ui/Text';
import { Avatar } from './Avatar';

function StudentChoice({ isActive, needsUserCode }) {
  const { ACCOUNTS, COMMON, PROFILES } = useWording();
  const profile = useProfile();
  useReadAhead(FIRST_SCREEN_READS);
  const newCount = sumOf(Object.values(useNewsCounts()), Number);
  const news = newCount > 0 && COMMON.newCount(newCount);
  const { studentName, nickname, className, schoolName, isListed, account } = profile;
  const meta = metaLine(
    nickname && `“${nickname}”`,
    className,
    schoolName,
    !isListed && ACCOUNTS.unlisted,
  );
  const seenThrough = metaLine(
    ACCOUNTS.kinds[account.role],
    needsUserCode && account.userCode,
    account.lastAuthError && ACCOUNTS.signedOut,
  );
  const newsPill = news && <Pill accent={profile.colour}>{news}</Pill>;
  const choose = useChooseProfile(profile.id);
  return (
    <LinkRow
      isBare
      titleVariant="tight"
      leading={<Avatar profile={profile} />}
      title={studentName}
      meta={meta}
      label={accessibleName(studentName, meta, seenThrough, news, isActive && PROFILES.active)}
      trailing={
        <Column centred>
          {isActive && <Icon name="check-circle" tone="primary" />}
          {!hasLargeText() && newsPill}
        </Column>
      }
      onPress={choose}
    >
      <Meta tone={account.lastAuthError ? 'bad' : 'secondary'}>{seenThrough}</Meta>
      {hasLargeText() && <Row>{newsPill}</Row>}
    </LinkRow>
  );
}

export function SwitcherSheet() {
  const { ACCOUNTS, FAMILY, MORE, SHELL } = useWording();
  const { profiles, activeId } = useHousehold();
  return (
    <Sheet title={SHELL.switchProfile} onClose={goBack}>
      {hasFamily(profiles) && (
        <LinkRow
          icon="family-restroom"
          title={FAMILY.title}
          meta={MORE.hints.family}
          onPress={() => router.replace(PATHS.family)}
        />
      )}
      <Column gap="xs">
        {currentProfiles(profiles).map((profile) => (
          <ProfileScope key={profile.id} value={profile}>
            <StudentChoice
              isActive={profile.id === activeId}
              needsUserCode={hasLookalike(profiles, profile)}
            />
          </ProfileScope>
        ))}
      </Column>
      <Row wraps gap="sm">
        <Button
          icon="person-add"
          title={ACCOUNTS.add}
          onPress={() => router.replace(PATHS.addAccount)}
        />
        <Button
          variant="plain"
          title={ACCOUNTS.manage}
          onPress={() => router.replace(PATHS.accounts)}
        />
      </Row>
    </Sheet>
  );
}
