import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ACCOUNTS } from '../../constants/labels/accounts';
import { Button, GlyphButton } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';

export function CredentialField({ form, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field
      ref={ref}
      label={ACCOUNTS[name]}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField({ form, ...props }) {
  const [isShown, setShown] = useState(false);
  return (
    <CredentialField
      form={form}
      name="password"
      secureTextEntry={!isShown}
      autoComplete="current-password"
      enterKeyHint="go"
      onSubmitEditing={form.submit}
      trailing={
        <GlyphButton
          role="switch"
          aria-checked={isShown}
          label={ACCOUNTS.reveal}
          icon={isShown ? 'visibility-off' : 'visibility'}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

export function SubmitButton({ form, title }) {
  return (
    <>
      {form.failure && (
        <Notice accent="bad" icon="error-outline">
          {form.failure}
        </Notice>
      )}
      <Button variant="filled" title={title} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
