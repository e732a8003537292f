import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useHousehold } from '../../hooks/useStore';
import { hasLargeText } from '../../theme/typography';
import { accessibleName, metaLine } from '../../utils/phrases';
import { profilesOfAccount, schoolOf, yearsOf } from '../../utils/profiles';
import { Avatar } from '../profiles/Avatar';
import { Page } from '../shell/Page';
import { signInAction } from '../status/Banners';
import { IconSquare, Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GuardedButton } from '../ui/GuardedButton';
import { Column, Row } from '../ui/Layout';
import { Scroll } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Heading, Meta, Text } from '../ui/Text';
import { removalQuestion } from './removalQuestion';

const styles = StyleSheet.create({
  detail: { flexGrow: 1, maxWidth: '100%' },
  actions: { justifyContent: 'space-between' },
});

function StudentLine({ profile, profiles }) {
  const labels = useWording();
  const { ACCOUNTS } = labels;
  const { accounts } = useDiary();
  const pastYears = yearsOf(profiles, profile).length - 1;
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
                ...removalQuestion(labels, profiles, { profileId: profile.id }),
                title: ACCOUNTS.deleteProfileTitle(profile.studentName),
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

function Detail({ label, value }) {
  return (
    <Column style={styles.detail}>
      <Meta>{label}</Meta>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Column>
  );
}

function AccountCard({ account, profiles }) {
  const labels = useWording();
  const { ACCOUNTS, ROLE_NAMES } = labels;
  const { accounts } = useDiary();
  const own = profilesOfAccount(profiles, account);
  const school = schoolOf(profiles, account);
  const kind = ACCOUNTS.kinds[account.role];
  const isSignedOut = Boolean(account.lastAuthError);
  return (
    <Card>
      <Row>
        {!hasLargeText() && <IconSquare icon="account-balance" />}
        <Column fills>
          <Heading>{school}</Heading>
          <Meta>{kind}</Meta>
        </Column>
      </Row>
      {!own.some((profile) => profile.isListed) && (
        <Notice accent="gold">{ACCOUNTS.noStudents}</Notice>
      )}
      {own.map((profile) => (
        <StudentLine key={profile.id} profile={profile} profiles={profiles} />
      ))}
      <Card variant="low">
        <Row wraps top>
          <Detail label={ACCOUNTS.schoolCode} value={account.schoolCode} />
          <Detail label={ACCOUNTS.userCode} value={account.userCode} />
          <Detail label={ACCOUNTS.roleDetail} value={ROLE_NAMES[account.role]} />
        </Row>
      </Card>
      <Row wraps gap="sm" style={styles.actions}>
        <Pill accent={isSignedOut ? 'bad' : 'good'}>
          {isSignedOut ? ACCOUNTS.signedOut : ACCOUNTS.signedIn}
        </Pill>
        <GuardedButton
          variant="danger"
          icon="delete"
          title={ACCOUNTS.remove}
          label={accessibleName(ACCOUNTS.remove, account.userCode, account.schoolCode)}
          asks={{
            ...removalQuestion(labels, profiles, { accountId: account.id }),
            title: ACCOUNTS.removeTitle(account.role, school),
            confirmTitle: ACCOUNTS.removeConfirm,
            onConfirm: () => accounts.remove(account.id),
          }}
        />
      </Row>
      {isSignedOut && <Button variant="filled" {...signInAction(labels, account.id)} />}
    </Card>
  );
}

export function ManageAccountsPage() {
  const { ACCOUNTS } = useWording();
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
