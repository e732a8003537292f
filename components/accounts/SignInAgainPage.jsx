import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { credentialsSchema } from '../../contract/signIn';
import { goBack } from '../../hooks/navigation';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { useHousehold } from '../../hooks/useStore';
import { NoSuchPage } from '../shell/NoSuchPage';
import { Page } from '../shell/Page';
import { Button } from '../ui/Button';
import { FormFailure } from '../ui/Field';
import { FormScroll } from '../ui/FormScroll';
import { Text } from '../ui/Text';
import { PasswordField } from './CredentialFields';

const PASSWORD_ONLY = credentialsSchema.pick({ password: true });

const describe = ({ ACCOUNTS, FAILURES }, code) =>
  code === 'offline' ? ACCOUNTS.offlineSignIn : FAILURES[code];

export function SignInAgainPage({ accountId }) {
  const labels = useWording();
  const { ACCOUNTS, STATUS } = labels;
  const { accounts } = useDiary();
  const account = useHousehold().accounts.find(({ id }) => id === accountId);
  const form = useCredentialsForm({
    schema: PASSWORD_ONLY,
    defaultValues: { password: '' },
    send: ({ password }, signal) => accounts.signInAgain(accountId, password, signal),
    onDone: goBack,
  });
  if (!account) return <NoSuchPage />;
  return (
    <Page title={STATUS.signInAgain}>
      <FormScroll>
        <Text tone="secondary">{ACCOUNTS.passwordFor(account)}</Text>
        <PasswordField form={form} autoFocus />
        {form.failure && <FormFailure message={describe(labels, form.failure)} />}
        <Button
          variant="filled"
          title={STATUS.signInAgain}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </FormScroll>
    </Page>
  );
}
