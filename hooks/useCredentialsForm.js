import { useForm } from 'react-hook-form';
import { failureMessage } from '../context/toasts';

const resolverOf = (schema) => (values) => {
  const { success, data, error } = schema.safeParse(values);
  // Reversed, so that a field's first fault is the one that stays.
  const faults = error?.issues.map(({ path, code, message }) => [path[0], { type: code, message }]);
  return { values: success ? data : {}, errors: Object.fromEntries(faults?.reverse() ?? []) };
};

/** A sign-in form, checked by the rules that the backend uses. What was typed outlives a failure. */
export function useCredentialsForm({ schema, defaultValues, send, describe = failureMessage }) {
  const form = useForm({ defaultValues, resolver: resolverOf(schema) });
  const { isSubmitting, isDirty, errors } = form.formState;
  const sendOrExplain = (values) =>
    send(values).catch((error) => form.setError('root', { message: describe(error) }));
  return {
    control: form.control,
    focus: form.setFocus,
    isSubmitting,
    isDirty,
    failure: errors.root?.message,
    submit: () => !isSubmitting && form.handleSubmit(sendOrExplain)(),
  };
}
