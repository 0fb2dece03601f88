import { detectWebhookFormat } from '@certleaf/domain';
import { useState } from 'react';

import {
  addWebhook,
  updateChannel,
} from '../../application/channels/channelRequests.js';
import { getChannelErrorMessage } from '../../domain/channels/channelErrors.js';
import { useFormAction } from '../../hooks/actions/useFormAction.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import {
  createWebhookForm,
  getWebhookChanges,
  getWebhookFormErrors,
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
  const changes = getWebhookChanges(values, channel);

  const { submitForm, isSubmitting, errors, setErrors } = useFormAction(
    async () => {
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
      showMessage('Webhook saved. Send a test to check it.');
      onSaved();
    },
    { fieldByReason: FIELD_BY_REASON, describeError: getChannelErrorMessage },
  );

  function changeValues(fields) {
    // The id lasts as long as the input, so a retry cannot add the webhook twice.
    setValues({ ...values, ...fields, id: services.createId() });
    setErrors({});
  }

  function saveChanges() {
    const formErrors = getWebhookFormErrors(values, channel);
    if (Object.values(formErrors).some(Boolean)) {
      setErrors(formErrors);
      // On a small screen, the field with the error can be out of view.
      showMessage('Not saved. Check the marked field.');
    } else {
      submitForm();
    }
  }

  return {
    values,
    errors,
    hasChanges: channel
      ? Object.keys(changes).length > 0
      : Boolean(changes.url || changes.secret),
    setUrl: url =>
      changeValues({ url, format: detectWebhookFormat(url) ?? values.format }),
    setFormat: format => changeValues({ format }),
    setSecret: secret => changeValues({ secret }),
    isSubmitting,
    saveChanges,
  };
}
