import { ACCOUNTS } from '../../constants/labels/accounts';
import { STATUS } from '../../constants/labels/status';
import { useDiary } from '../../context/diary';
import { failureMessage } from '../../context/toasts';
import { credentialsSchema } from '../../contract/signIn';
import { goBack } from '../../hooks/navigation';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { useHousehold } from '../../hooks/useStore';
import { NoSuchPage } from '../shell/NoSuchPage';
import { Page } from '../shell/Page';
import { Scroll } from '../ui/List';
import { Text } from '../ui/Text';
import { PasswordField, SubmitButton } from './CredentialFields';

const PASSWORD_ONLY = credentialsSchema.pick({ password: true });

const describe = (error) =>
  error.code === 'offline' ? ACCOUNTS.offlineSignIn : failureMessage(error);

export function SignInAgainPage({ accountId }) {
  const { accounts } = useDiary();
  const account = useHousehold().accounts.find(({ id }) => id === accountId);
  const form = useCredentialsForm({
    schema: PASSWORD_ONLY,
    defaultValues: { password: '' },
    send: ({ password }) => accounts.signInAgain(accountId, password).then(goBack),
    describe,
  });
  if (!account) return <NoSuchPage />;
  return (
    <Page title={STATUS.signInAgain}>
      <Scroll>
        <Text tone="secondary">{ACCOUNTS.passwordFor(account)}</Text>
        <PasswordField form={form} autoFocus />
        <SubmitButton form={form} title={STATUS.signInAgain} />
      </Scroll>
    </Page>
  );
}
