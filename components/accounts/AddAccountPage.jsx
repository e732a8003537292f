import { useNavigation } from 'expo-router';
import { useNavigationState, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { ACCOUNTS, ROLE_NAMES } from '../../constants/labels/accounts';
import { useDiary } from '../../context/diary';
import { credentialsSchema } from '../../contract/signIn';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { Page } from '../shell/Page';
import { Segments } from '../ui/Choices';
import { Confirmation } from '../ui/Confirmation';
import { Labelled } from '../ui/Field';
import { Scroll } from '../ui/List';
import { Text } from '../ui/Text';
import { CredentialField, PasswordField, SubmitButton } from './CredentialFields';

const EMPTY_FORM = { schoolCode: '', userCode: '', password: '', role: 'student' };
const HOME = { index: 0, routes: [{ name: '(tabs)' }] };

function RoleChoice({ form }) {
  const { value, onChange } = useController({ control: form.control, name: 'role' }).field;
  return (
    <Labelled label={ACCOUNTS.role}>
      <Segments
        role="radio"
        label={ACCOUNTS.role}
        options={ROLE_NAMES}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}

export function AddAccountPage() {
  const { accounts } = useDiary();
  const navigation = useNavigation();
  const [isAdded, setAdded] = useState(false);
  const [leaving, setLeaving] = useState(null);
  const form = useCredentialsForm({
    schema: credentialsSchema,
    defaultValues: EMPTY_FORM,
    send: (credentials) => accounts.add(credentials).then(() => setAdded(true)),
  });

  usePreventRemove(form.isDirty && !isAdded, ({ data }) => setLeaving(data.action));
  // With the first account, the tabs join the navigator a render later.
  const hasHome = useNavigationState(({ routeNames }) => routeNames.includes('(tabs)'));
  useEffect(() => {
    if (isAdded && hasHome) navigation.reset(HOME);
  }, [isAdded, hasHome, navigation]);

  return (
    <Page title={ACCOUNTS.add}>
      <Scroll>
        <Text tone="secondary">{ACCOUNTS.addHint}</Text>
        <RoleChoice form={form} />
        <CredentialField
          form={form}
          name="schoolCode"
          autoCapitalize="characters"
          onSubmitEditing={() => form.focus('userCode')}
        />
        <CredentialField
          form={form}
          name="userCode"
          autoComplete="username"
          onSubmitEditing={() => form.focus('password')}
        />
        <PasswordField form={form} />
        <SubmitButton form={form} title={ACCOUNTS.add} />
      </Scroll>
      {leaving && (
        <Confirmation
          title={ACCOUNTS.discardTitle}
          message={ACCOUNTS.discardMessage}
          confirmTitle={ACCOUNTS.discard}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Page>
  );
}
