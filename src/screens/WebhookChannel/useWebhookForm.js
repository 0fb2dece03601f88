import { detectWebhookFormat } from '@certleaf/domain';
import { useState } from 'react';

import {
  addWebhook,
  updateChannel,
} from '../../application/channels/channelRequests.js';
import {
  getChannelErrorMessage,
  INVALID_FIELD_MESSAGE,
} from '../../domain/channels/channelErrors.js';
import { useFormAction } from '../../hooks/actions/useFormAction.js';
import { useChannelOptions } from '../../hooks/ui/useChannelOptions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import {
  createWebhookForm,
  getWebhookChanges,
  getWebhookFormErrors,
  isSecretDeletedByFormat,
} from './webhookForm.js';

const FIELD_BY_REASON = {
  duplicate: 'url',
  invalidSecret: 'secret',
  notPublic: 'url',
};

/** channel is null for a new webhook. */
export function useWebhookForm(channel, onSaved) {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const [values, setValues] = useState(() => createWebhookForm(channel));
  const [isConfirming, setIsConfirming] = useState(false);
  const options = useChannelOptions(channel);
  const targetChanges = getWebhookChanges(values, channel);
  const hasTargetChanges = channel
    ? Object.keys(targetChanges).length > 0
    : Boolean(targetChanges.url || targetChanges.secret);

  const { submitForm, isSubmitting, errors, setErrors } = useFormAction(
    async () => {
      const changes = { ...targetChanges, ...options.changes };
      if (channel) {
        await updateChannel(services, {
          channelId: channel.id,
          ...changes,
        });
      } else {
        await addWebhook(services, {
          id: values.id,
          ...changes,
        });
      }
      showMessage(
        hasTargetChanges
          ? 'Webhook saved. Send a test to check it.'
          : 'Webhook saved',
      );
      onSaved();
    },
    { fieldByReason: FIELD_BY_REASON, describeError: getChannelErrorMessage },
  );

  function changeValues(fields) {
    // The id lasts as long as the input, so a retry cannot add the webhook twice.
    setValues({ ...values, ...fields, id: services.createId() });
    setErrors({});
  }

  /** Marks the invalid ones of url, format and secret. Returns whether there is none. */
  function validateTarget() {
    const formErrors = getWebhookFormErrors(values, channel);
    const isValid = !Object.values(formErrors).some(Boolean);
    setErrors(formErrors);
    if (!isValid) {
      showMessage(INVALID_FIELD_MESSAGE);
    }
    return isValid;
  }

  function saveChanges() {
    if (!validateTarget()) {
      return;
    }
    if (!options.isValid) {
      showMessage(INVALID_FIELD_MESSAGE);
    } else if (isSecretDeletedByFormat(values, channel)) {
      setIsConfirming(true);
    } else {
      submitForm();
    }
  }

  return {
    values,
    errors,
    options,
    targetChanges,
    validateTarget,
    hasChanges: hasTargetChanges || options.hasChanges,
    secretDialogProps: {
      isVisible: isConfirming,
      onConfirm() {
        setIsConfirming(false);
        submitForm();
      },
      onDismiss: () => setIsConfirming(false),
    },
    setUrl: url =>
      changeValues({ url, format: detectWebhookFormat(url) ?? values.format }),
    setFormat: format => changeValues({ format }),
    setSecret: secret => changeValues({ secret }),
    isSubmitting,
    saveChanges,
  };
}
