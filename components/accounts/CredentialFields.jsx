import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useWording } from '../../context/language';
import { GlyphButton } from '../ui/Button';
import { Field } from '../ui/Field';

export function CredentialField({ form, name, ...props }) {
  const { ACCOUNTS } = useWording();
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
      error={error && ACCOUNTS.faults[error.message]}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField({ form, ...props }) {
  const { ACCOUNTS } = useWording();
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
