import { useNavigation } from 'expo-router';
import { useNavigationState, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { credentialsSchema } from '../../contract/signIn';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { Page } from '../shell/Page';
import { Button } from '../ui/Button';
import { Segments } from '../ui/Choices';
import { Confirmation } from '../ui/Confirmation';
import { FormFailure, Labelled } from '../ui/Field';
import { FormScroll } from '../ui/FormScroll';
import { Text } from '../ui/Text';
import { CredentialField, PasswordField } from './CredentialFields';
import { DemoSignIns } from './DemoSignIns';

const EMPTY_FORM = { schoolCode: '', userCode: '', password: '', role: 'student' };
const HOME = { index: 0, routes: [{ name: '(tabs)' }] };

function RoleChoice({ form }) {
  const { ACCOUNTS, ROLE_NAMES } = useWording();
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

/** A register refuses the wrong role just as it does a wrong password. */
function Refusal({ form }) {
  const { ACCOUNTS, FAILURES } = useWording();
  const role = useWatch({ control: form.control, name: 'role' });
  const [triedRole] = useState(role);
  const mayBeRole = form.failure === 'rejected' && role === triedRole;
  return (
    <FormFailure message={FAILURES[form.failure]} hint={mayBeRole && ACCOUNTS.roleHints[role]} />
  );
}

export function AddAccountPage() {
  const { ACCOUNTS } = useWording();
  const { accounts } = useDiary();
  const navigation = useNavigation();
  const [isAdded, setAdded] = useState(false);
  const [leaving, setLeaving] = useState(null);
  const form = useCredentialsForm({
    schema: credentialsSchema,
    defaultValues: EMPTY_FORM,
    send: accounts.add,
    onDone: () => setAdded(true),
  });

  usePreventRemove(form.isDirty && !isAdded, ({ data }) => setLeaving(data.action));
  // With the first account, the tabs join the navigator a render later.
  const hasHome = useNavigationState(({ routeNames }) => routeNames.includes('(tabs)'));
  useEffect(() => {
    if (isAdded && hasHome) navigation.reset(HOME);
  }, [isAdded, hasHome, navigation]);

  return (
    <Page title={ACCOUNTS.add}>
      <FormScroll>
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
        {form.failure && <Refusal form={form} />}
        <Button
          variant="filled"
          title={ACCOUNTS.add}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
        <DemoSignIns onChoose={form.fill} />
      </FormScroll>
      {leaving && (
        <Confirmation
          title={ACCOUNTS.discardTitle}
          message={ACCOUNTS.discardMessage}
          confirmTitle={ACCOUNTS.discard}
          onConfirm={() => {
            form.cancel();
            navigation.dispatch(leaving);
          }}
          onClose={() => setLeaving(null)}
        />
      )}
    </Page>
  );
}
