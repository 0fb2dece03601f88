import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage } from '../../domain/errorMessages.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCertificateActions } from '../../hooks/useCertificateActions.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useFormExit } from '../../hooks/useFormExit.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { useAddCertificateForm } from './useAddCertificateForm.js';

/** Refusals that concern the domain, and so appear under its field. */
const FIELD_REASONS = ['duplicate', 'notPublic'];

export function useAddCertificate() {
  const navigation = useNavigation();
  const { addCertificate } = useCertificateActions();
  const { freeSlotCount } = useEntitlements();
  const { showMessage } = useSnackbar();
  const form = useAddCertificateForm();
  const { request } = form;
  const [refusal, setRefusal] = useState(null);
  const { runAction, isRunning } = useAsyncAction(saveCertificate);
  const formExit = useFormExit(form.input !== '' && !isRunning);

  function openStore() {
    navigation.navigate('Store', { reason: 'slotLimit', host: request.host });
  }

  async function saveCertificate() {
    try {
      await addCertificate(request);
      showMessage(`Now watching ${request.host}`);
      formExit.leaveScreen();
    } catch (error) {
      if (error.reason === 'slotLimit') {
        openStore();
      } else if (
        FIELD_REASONS.includes(error.reason) &&
        navigation.isFocused()
      ) {
        setRefusal({ id: request.id, message: getErrorMessage(error) });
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
    if (freeSlotCount === 0) {
      openStore();
    } else {
      runAction();
    }
  }

  const isRefused = refusal !== null && refusal.id === request?.id;
  return {
    ...form,
    errors: isRefused ? { input: refusal.message } : form.errors,
    isSaving: isRunning,
    discardDialogProps: formExit.dialogProps,
    submitForm,
  };
}
