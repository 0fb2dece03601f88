import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from '@certleaf/domain';
import { useState } from 'react';

import { transferInstallation } from '../../application/recovery/transferInstallation.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import {
  getTransferRatio,
  isNewTransfer,
} from '../../domain/sync/transferProgress.js';
import { useFormAction } from '../../hooks/actions/useFormAction.js';
import { useInstallation } from '../../hooks/data/useInstallation.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useServices } from '../../hooks/useServices.js';

const ERROR_OPTIONS = {
  fieldByReason: { invalidRecoveryCode: 'code', installationNotEmpty: 'phone' },
  describeError: getErrorMessage,
};

/**
 * step is form, progress, arrived, or unchanged for this phone's own code. It
 * also follows the syncs, because a transfer outlasts a lost response.
 */
export function useTransferForm() {
  const services = useServices();
  const installation = useInstallation();
  const { error: syncError } = useSyncStatus();
  const [initialInstallation] = useState(installation);
  const [text, setText] = useState('');
  const [polledRatio, setPolledRatio] = useState(null);
  const [isFinished, setIsFinished] = useState(false);
  const recoveryCode = normalizeRecoveryCode(text);
  const ratio = polledRatio ?? getTransferRatio(syncError);

  const { submitForm, isSubmitting, errors, setErrors } = useFormAction(
    async () => {
      try {
        setIsFinished(
          await transferInstallation(services, recoveryCode, setPolledRatio),
        );
      } finally {
        setPolledRatio(null);
      }
    },
    ERROR_OPTIONS,
  );

  function changeText(nextText) {
    setText(nextText);
    setErrors({});
  }

  function submitCode() {
    if (recoveryCode.length === RECOVERY_CODE_LENGTH) {
      submitForm();
    } else {
      setErrors({
        code: `A code has ${RECOVERY_CODE_LENGTH} letters and digits. This one has ${recoveryCode.length}.`,
      });
    }
  }

  function getStep() {
    if (isNewTransfer(initialInstallation, installation)) {
      return 'arrived';
    }
    if (ratio !== null) {
      return 'progress';
    }
    return isFinished && installation ? 'unchanged' : 'form';
  }

  return {
    step: getStep(),
    text,
    characterCount: recoveryCode.length,
    errors,
    isSubmitting,
    ratio,
    changeText,
    submitCode,
  };
}
