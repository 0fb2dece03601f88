import { useAddEndpoint } from '../../hooks/actions/useAddEndpoint.js';
import { useWwwOffer } from '../../hooks/data/useWwwOffer.js';
import { useCertificateForm } from './useCertificateForm.js';

export function useAddCertificate() {
  const addEndpoint = useAddEndpoint();
  const { updateOffer } = useWwwOffer();

  async function saveValues({
    id,
    endpoint,
    isEndpointSaved,
    label,
    tagChanges,
  }) {
    const response = await addEndpoint(
      { id, ...endpoint, label, tags: tagChanges.addedTags },
      { hasSlot: isEndpointSaved },
    );
    if (response) {
      await updateOffer(response);
    }
    return response !== null;
  }

  return useCertificateForm({}, saveValues);
}
