import { ACCOUNTS } from '../../constants/labels/accounts';
import { metaLine, accessibleName } from '../../constants/labels/common';
import { PATHS } from '../../constants/routes';
import { useDiary } from '../../context/diary';
import { openPage } from '../../hooks/navigation';
import { useHousehold } from '../../hooks/useStore';
import { profilesOfAccount, schoolOf, yearsOf } from '../../utils/profiles';
import { Avatar } from '../profiles/Avatar';
import { Page } from '../shell/Page';
import { signInAction } from '../status/Banners';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GuardedButton } from '../ui/GuardedButton';
import { Column, Row } from '../ui/Layout';
import { Scroll } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Heading, Meta, Text } from '../ui/Text';

function StudentLine({ profile, pastYears }) {
  const { accounts } = useDiary();
  return (
    <Row top>
      <Avatar profile={profile} />
      <Column fills>
        <Text variant="strong">{profile.studentName}</Text>
        <Meta>
          {metaLine(profile.className, profile.schoolYear, ACCOUNTS.pastYears(pastYears))}
        </Meta>
        {!profile.isListed && (
          <Row wraps gap="xs">
            <Pill accent="gold">{ACCOUNTS.unlisted}</Pill>
            <GuardedButton
              variant="plain"
              title={ACCOUNTS.deleteProfile}
              label={accessibleName(ACCOUNTS.deleteProfile, profile.studentName)}
              asks={{
                title: ACCOUNTS.deleteProfileTitle(profile.studentName),
                message: ACCOUNTS.deleteMessage,
                confirmTitle: ACCOUNTS.deleteConfirm,
                onConfirm: () => accounts.deleteProfile(profile.id),
              }}
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}

function AccountCard({ account, profiles }) {
  const { accounts } = useDiary();
  const own = profilesOfAccount(profiles, account);
  const isSignedOut = Boolean(account.lastAuthError);
  return (
    <Card>
      <Column>
        <Heading>{schoolOf(profiles, account)}</Heading>
        <Meta>{metaLine(ACCOUNTS.describe(account), account.schoolCode)}</Meta>
      </Column>
      <Row>
        <Pill accent={isSignedOut ? 'bad' : 'good'}>
          {isSignedOut ? ACCOUNTS.signedOut : ACCOUNTS.signedIn}
        </Pill>
      </Row>
      {!own.some((profile) => profile.isListed) && (
        <Notice accent="gold">{ACCOUNTS.noStudents}</Notice>
      )}
      {own.map((profile) => (
        <StudentLine
          key={profile.id}
          profile={profile}
          pastYears={yearsOf(profiles, profile).length - 1}
        />
      ))}
      <Row wraps gap="sm">
        {isSignedOut && <Button variant="filled" {...signInAction(account.id)} />}
        <GuardedButton
          variant="danger"
          icon="delete"
          title={ACCOUNTS.remove}
          label={accessibleName(ACCOUNTS.remove, account.userCode, account.schoolCode)}
          asks={{
            title: ACCOUNTS.removeTitle,
            message: ACCOUNTS.removeMessage(own.map((profile) => profile.studentName)),
            confirmTitle: ACCOUNTS.removeConfirm,
            onConfirm: () => accounts.remove(account.id),
          }}
        />
      </Row>
    </Card>
  );
}

export function ManageAccountsPage() {
  const { accounts, profiles } = useHousehold();
  return (
    <Page title={ACCOUNTS.manage}>
      <Scroll>
        {accounts.map((account) => (
          <AccountCard key={account.id} account={account} profiles={profiles} />
        ))}
        <Button icon="person-add" title={ACCOUNTS.add} onPress={() => openPage(PATHS.addAccount)} />
      </Scroll>
    </Page>
  );
}
