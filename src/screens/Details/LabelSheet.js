import { labelSchema } from '@certleaf/domain';
import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet.js';
import { Button } from '../../components/Button.js';
import { LabelField } from '../../components/LabelField.js';
import { useCertificateActions } from '../../hooks/useCertificateActions.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';

export function LabelSheet({ isVisible, certificate, onDismiss }) {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  // The draft outlives an accidental dismissal.
  const [draft, setDraft] = useState(null);
  const text = draft ?? certificate.label ?? '';
  const { data: label, error } = labelSchema.safeParse(text);

  function saveLabel() {
    if (error) {
      return;
    }
    updateCertificates([certificate.id], { label: label || null });
    showMessage(label ? 'Label saved' : 'Label removed');
    setDraft(null);
    onDismiss();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Name this certificate"
      isPadded
      onDismiss={onDismiss}
    >
      <LabelField
        value={text}
        error={error?.issues[0].message}
        autoFocus
        onChangeText={setDraft}
        onSubmitEditing={saveLabel}
      />
      <Button label="Save" onPress={saveLabel} />
    </BottomSheet>
  );
}
