import { useState } from 'react';

import { reportUnexpectedError } from '../../application/reportUnexpectedError.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import { useServices } from '../useServices.js';

/**
 * Returns { runAction, isRunning } for the control that starts action.
 * runAction never rejects: a failure is shown in the snackbar.
 */
export function useAsyncAction(action, describeError = getErrorMessage) {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters) {
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      reportUnexpectedError(services, error);
      showMessage(describeError(error));
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
