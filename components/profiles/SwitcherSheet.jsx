import { router } from 'expo-router';
import { ACCOUNTS } from '../../constants/labels/accounts';
import { COMMON, metaLine, SHELL, accessibleName } from '../../constants/labels/common';
import { FAMILY } from '../../constants/labels/family';
import { MORE } from '../../constants/labels/more';
import { PROFILES } from '../../constants/labels/profiles';
import { PATHS } from '../../constants/routes';
import { ProfileScope, useProfile } from '../../context/profile';
import { goBack, useChooseProfile } from '../../hooks/navigation';
import { FIRST_SCREEN_READS } from '../../hooks/opening';
import { useReadAhead } from '../../hooks/useRead';
import { useHousehold } from '../../hooks/useStore';
import { useNewsCounts } from '../../hooks/useSyncStatus';
import { sumOf } from '../../utils/lists';
import { hasFamily, profilesOfAccount } from '../../utils/profiles';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';
import { Meta } from '../ui/Text';
import { Avatar } from './Avatar';

function StudentChoice({ isActive }) {
  const profile = useProfile();
  useReadAhead(FIRST_SCREEN_READS);
  const newCount = sumOf(Object.values(useNewsCounts()), Number);
  const news = newCount > 0 && COMMON.newCount(newCount);
  const { studentName, nickname, className, schoolName, isListed } = profile;
  const meta = metaLine(
    nickname && `“${nickname}”`,
    className,
    schoolName,
    !isListed && ACCOUNTS.unlisted,
  );
  const choose = useChooseProfile(profile.id);
  return (
    <LinkRow
      isBare
      titleVariant="heading"
      leading={<Avatar profile={profile} />}
      title={studentName}
      meta={meta}
      label={accessibleName(
        studentName,
        meta,
        news,
        ACCOUNTS.describe(profile.account),
        isActive && PROFILES.active,
      )}
      trailing={
        <Column centred>
          {isActive && <Icon name="check-circle" tone="primary" />}
          {news && <Pill accent={profile.colour}>{news}</Pill>}
        </Column>
      }
      onPress={choose}
    />
  );
}

export function SwitcherSheet() {
  const { accounts, profiles, activeId } = useHousehold();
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
      {accounts.map((account) => (
        <Column key={account.id} gap="xs">
          <Meta variant="label">
            {metaLine(
              ACCOUNTS.describe(account),
              account.schoolCode,
              account.lastAuthError && ACCOUNTS.signedOut,
            )}
          </Meta>
          {profilesOfAccount(profiles, account).map((profile) => (
            <ProfileScope key={profile.id} value={profile}>
              <StudentChoice isActive={profile.id === activeId} />
            </ProfileScope>
          ))}
        </Column>
      ))}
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
