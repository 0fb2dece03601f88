import { emailAddressSchema } from '@certleaf/domain';
import { useState } from 'react';

import {
  addEmail,
  changeEmailAddress,
} from '../../application/channels/channelRequests.js';
import { getChannelErrorMessage } from '../../domain/channels/channelErrors.js';
import { useFormAction } from '../../hooks/actions/useFormAction.js';
import { useServices } from '../../hooks/useServices.js';

const FIELD_BY_REASON = {
  codeLimit: 'address',
  codeNotSent: 'address',
  codeTooSoon: 'address',
  duplicate: 'address',
};

/** channel is null for a new address. onSaved receives the saved channel. */
export function useEmailForm(channel, onSaved) {
  const services = useServices();
  const savedAddress = channel?.address ?? '';
  // The id lasts as long as the text, so a retry cannot add the address twice.
  const [{ id, text }, setInput] = useState({ id: null, text: savedAddress });

  const { submitForm, isSubmitting, errors, setErrors } = useFormAction(
    async nextAddress => {
      const savedChannel = channel
        ? await changeEmailAddress(services, {
            channelId: channel.id,
            address: nextAddress,
          })
        : await addEmail(services, { id, address: nextAddress });
      onSaved(savedChannel);
    },
    { fieldByReason: FIELD_BY_REASON, describeError: getChannelErrorMessage },
  );
  const { data: address, error } = emailAddressSchema.safeParse(text);

  function setText(nextText) {
    setInput({ id: services.createId(), text: nextText });
    setErrors({});
  }

  function saveChanges() {
    if (error) {
      setErrors({ address: error.issues[0].message });
    } else if (address !== savedAddress) {
      submitForm(address);
    }
  }

  return {
    text,
    setText,
    error: errors.address,
    hasChanges: (address ?? text) !== savedAddress,
    isSubmitting,
    saveChanges,
  };
}
