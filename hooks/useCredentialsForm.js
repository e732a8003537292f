import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { failureCode } from '../data/Failure';

/**
 * A sign-in form, checked by the rules that the backend uses. What was typed outlives a failure,
 * and leaving the page cancels the sign-in.
 */
export function useCredentialsForm({ schema, defaultValues, send, onDone }) {
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const { isSubmitting, isDirty, errors } = form.formState;
  const attempt = useRef(null);
  const cancel = () => attempt.current?.abort();
  useEffect(() => cancel, []);

  async function sendOrExplain(values) {
    if (attempt.current) return;
    const { signal } = (attempt.current = new AbortController());
    try {
      await send(values, signal);
      if (!signal.aborted) onDone();
    } catch (error) {
      if (!signal.aborted) form.setError('root', { type: failureCode(error) });
    }
    attempt.current = null;
  }

  return {
    control: form.control,
    focus: form.setFocus,
    fill: (values) => form.reset(values, { keepDefaultValues: true }),
    isSubmitting,
    isDirty,
    /** The code of the last sign-in's failure. */
    failure: errors.root?.type,
    submit: () => !isSubmitting && form.handleSubmit(sendOrExplain)(),
    cancel,
  };
}
