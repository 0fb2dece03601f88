import { getCheckResultMessage } from '../../domain/certificates/certificateText.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useCertificateForm } from './useCertificateForm.js';

/** Returns the fields of an updateCertificates request that change certificate. */
function getChanges(certificate, { label, tagChanges }) {
  const { addedTags, removedTags } = tagChanges;
  return {
    ...(label !== certificate.label && { label }),
    ...(addedTags.length + removedTags.length > 0 && tagChanges),
  };
}

/** A new endpoint needs the backend; the label and tags go through the edit queue. */
export function useEditCertificate(certificateView) {
  const { updateCertificates, updateEndpoint } = useCertificateActions();
  const { showMessage } = useSnackbar();

  async function saveValues({ id, endpoint, isEndpointSaved, ...values }) {
    const response = isEndpointSaved
      ? null
      : await updateEndpoint(id, endpoint);
    const changes = getChanges(certificateView, values);
    if (Object.keys(changes).length > 0) {
      await updateCertificates([id], changes);
    }
    showMessage(
      response ? getCheckResultMessage(response.certificate) : 'Saved',
    );
    return true;
  }

  return useCertificateForm(certificateView, saveValues);
}
