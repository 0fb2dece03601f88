import { useState } from 'react';

import { useAsyncAction } from './useAsyncAction.js';

/**
 * Like useAsyncAction, but an error whose reason is a key of fieldByReason goes
 * into errors, a message by field name, and not into the snackbar.
 */
export function useFormAction(action, { fieldByReason, describeError }) {
  const [errors, setErrors] = useState({});
  const { runAction, isRunning } = useAsyncAction(async (...parameters) => {
    setErrors({});
    try {
      await action(...parameters);
    } catch (error) {
      const field = fieldByReason[error.reason];
      if (!field) {
        throw error;
      }
      setErrors({ [field]: describeError(error) });
    }
  }, describeError);

  // The keyboard's return key still works while the button shows progress.
  function submitForm(...parameters) {
    if (!isRunning) {
      runAction(...parameters);
    }
  }

  return { submitForm, isSubmitting: isRunning, errors, setErrors };
}
