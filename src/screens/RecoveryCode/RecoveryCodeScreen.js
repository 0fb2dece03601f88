import { useState } from 'react';

import { createRecoveryCode } from '../../application/recovery/recoveryCode.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useInstallation } from '../../hooks/data/useInstallation.js';
import { useFormExit } from '../../hooks/ui/useFormExit.js';
import { useServices } from '../../hooks/useServices.js';
import { CodeOverview } from './CodeOverview.js';
import { NewCode } from './NewCode.js';

export function RecoveryCodeScreen() {
  const services = useServices();
  const createdAt = useInstallation()?.recoveryCodeCreatedAt ?? null;
  const [recoveryCode, setRecoveryCode] = useState(null);
  const { runAction: createCode, isRunning } = useAsyncAction(
    async () => setRecoveryCode(await createRecoveryCode(services)),
    error =>
      createdAt === null
        ? getErrorMessage(error)
        : `${getErrorMessage(error)} Your old code may no longer work.`,
  );
  const { leaveScreen, dialogProps } = useFormExit(
    isRunning || recoveryCode !== null,
  );

  return (
    <>
      {recoveryCode === null ? (
        <CodeOverview
          createdAt={createdAt}
          isCreating={isRunning}
          onCreate={createCode}
        />
      ) : (
        <NewCode recoveryCode={recoveryCode} onSaved={leaveScreen} />
      )}
      <ConfirmDialog
        {...dialogProps}
        title="Leave without your code?"
        message="Certleaf can’t show it again. If you haven’t saved it, you’ll need to create a new one."
        confirmLabel="Leave"
        cancelLabel="Stay"
      />
    </>
  );
}
