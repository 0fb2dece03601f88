import { describeProblems } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { hasProblem } from '../../domain/import/firstCheck.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useFormExit } from '../../hooks/ui/useFormExit.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useAddCertificateForm } from './useAddCertificateForm.js';

/** Errors that concern the domain, and so appear under its field. */
const FIELD_REASONS = ['duplicate', 'invalidHost', 'notPublic'];

export function useAddCertificate() {
  const navigation = useNavigation();
  const { addCertificate } = useCertificateActions();
  const { freeSlotCount } = useEntitlements();
  const { showMessage } = useSnackbar();
  const form = useAddCertificateForm();
  const { request } = form;
  const [fieldError, setFieldError] = useState(null);
  const { runAction, isRunning } = useAsyncAction(saveCertificate);
  const formExit = useFormExit(form.input !== '' && !isRunning);

  function openStore() {
    navigation.navigate('Store', { reason: 'slotLimit', host: request.host });
  }

  function showResult(certificate) {
    if (!hasProblem(certificate)) {
      showMessage(`Now watching ${certificate.host}`);
      return;
    }
    const [problem] = describeProblems(certificate);
    showMessage(
      `Added ${certificate.host}, but it has a problem: ${problem.shortTitle}.`,
      {
        label: 'View',
        onPress: () =>
          navigation.navigate('Details', { certificateId: certificate.id }),
      },
    );
  }

  async function saveCertificate() {
    try {
      const { certificate } = await addCertificate(request);
      showResult(certificate);
      formExit.leaveScreen();
    } catch (error) {
      if (error.reason === 'slotLimit') {
        openStore();
      } else if (
        FIELD_REASONS.includes(error.reason) &&
        navigation.isFocused()
      ) {
        setFieldError({ id: request.id, message: getErrorMessage(error) });
      } else {
        throw error;
      }
    }
  }

  function submitForm() {
    form.markSubmitted();
    if (request === null || isRunning) {
      return;
    }
    if (freeSlotCount === 0 && !form.isSaved) {
      openStore();
    } else {
      runAction();
    }
  }

  const hasFieldError = fieldError !== null && fieldError.id === request?.id;
  return {
    ...form,
    errors: hasFieldError ? { input: fieldError.message } : form.errors,
    isSaving: isRunning,
    discardDialogProps: formExit.dialogProps,
    submitForm,
  };
}
