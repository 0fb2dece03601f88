import { labelSchema } from '@certleaf/domain';
import { useState } from 'react';

import { LabelField } from '../../components/certificates/LabelField.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { Button } from '../../components/ui/Button.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';

export function LabelSheet({ isVisible, certificateView, onDismiss }) {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  // The draft outlives an accidental dismissal.
  const [draft, setDraft] = useState(null);
  const text = draft ?? certificateView.label ?? '';
  const { data: label, error } = labelSchema.safeParse(text);

  function saveLabel() {
    if (error) {
      return;
    }
    updateCertificates([certificateView.id], { label: label || null });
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
