import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';

import { isRetryable } from '../errors/request-error';

/**
 * A react-hook-form form with `submit` and `submitError`. `onSubmit(values, { isRetry })` saves, and may resolve to
 * false to keep the form open; `isRetry` means that the outcome of an earlier save is unknown.
 *
 * `onSuccess(result)` then navigates or closes. After a success the form ignores further submits, so a double tap saves
 * once, unless `isReusable`. The API's field errors appear beside the fields of the same name.
 */
export function useAppForm({ defaultValues, isReusable = false, onSubmit, onSuccess, schema }) {
  const form = useForm({ defaultValues, resolver: valibotResolver(schema) });
  const statusRef = useRef('editing');
  const isRetryRef = useRef(false);
  const isMountedRef = useRef(true);
  const [submitError, setSubmitError] = useState(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showError(error) {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );

    fieldErrors.forEach(([name, message], index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
    setSubmitError(fieldErrors.length > 0 ? null : error);
  }

  async function saveValues(values) {
    let result;

    try {
      result = await onSubmit(values, { isRetry: isRetryRef.current });
      isRetryRef.current = false;
    } catch (error) {
      isRetryRef.current ||= isRetryable(error);
      showError(error);
      return;
    }
    if (result !== false && isMountedRef.current) {
      statusRef.current = 'saved';
      onSuccess?.(result);
    }
  }

  async function submit() {
    if (statusRef.current !== 'editing') {
      return;
    }
    statusRef.current = 'submitting';
    setSubmitError(null);
    await form.handleSubmit(saveValues)();
    if (isReusable || statusRef.current !== 'saved') {
      statusRef.current = 'editing';
    }
  }

  return { ...form, isSaved: () => statusRef.current === 'saved', submit, submitError };
}
