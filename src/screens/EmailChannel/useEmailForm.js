import { emailAddressSchema } from '@certleaf/domain';
import { useState } from 'react';

import {
  addEmail,
  changeEmailAddress,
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

const FIELD_BY_REASON = {
  codeLimit: 'address',
  codeNotSent: 'address',
  codeTooSoon: 'address',
  duplicate: 'address',
};

/**
 * channel is null for a new address. After a save, onCodeSent receives the
 * channel if its address is new, and otherwise onSaved is called.
 */
export function useEmailForm(channel, { onCodeSent, onSaved }) {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const options = useChannelOptions(channel);
  const savedAddress = channel?.address ?? '';
  // The id lasts as long as the text, so a retry cannot add the address twice.
  const [{ id, text }, setInput] = useState({ id: null, text: savedAddress });
  const { data: address, error } = emailAddressSchema.safeParse(text);
  const hasAddressChanged = (address ?? text) !== savedAddress;

  const { submitForm, isSubmitting, errors, setErrors } = useFormAction(
    async () => {
      const { changes } = options;
      const channelId = channel?.id;
      if (!channel) {
        onCodeSent(await addEmail(services, { id, address, ...changes }));
      } else if (hasAddressChanged) {
        onCodeSent(
          await changeEmailAddress(services, {
            channelId,
            address,
            ...changes,
          }),
        );
      } else {
        await updateChannel(services, { channelId, ...changes });
        showMessage('Email saved');
        onSaved();
      }
    },
    { fieldByReason: FIELD_BY_REASON, describeError: getChannelErrorMessage },
  );

  function setText(nextText) {
    setInput({ id: services.createId(), text: nextText });
    setErrors({});
  }

  /** Returns whether a test would go to the address in the field. */
  function validateTarget() {
    if (hasAddressChanged) {
      showMessage('Verify the new address first: tap Send code.');
    }
    return !hasAddressChanged;
  }

  function saveChanges() {
    if (error) {
      setErrors({ address: error.issues[0].message });
    } else if (!options.isValid) {
      showMessage(INVALID_FIELD_MESSAGE);
    } else if (hasAddressChanged || options.hasChanges) {
      submitForm();
    }
  }

  return {
    text,
    setText,
    error: errors.address,
    options,
    hasAddressChanged,
    hasChanges: hasAddressChanged || options.hasChanges,
    validateTarget,
    isSubmitting,
    saveChanges,
  };
}
