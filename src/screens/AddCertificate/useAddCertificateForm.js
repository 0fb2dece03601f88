import { DEFAULT_PORT, parseEndpoint } from '@certleaf/domain';
import { useState } from 'react';

import { parseCertificateForm } from '../../domain/certificateForm.js';
import { useCertificates } from '../../hooks/useCertificates.js';
import { useServices } from '../../hooks/useServices.js';

export function useAddCertificateForm() {
  const { createId } = useServices();
  const certificates = useCertificates();
  const [fields, setFields] = useState({
    id: null,
    input: '',
    portText: String(DEFAULT_PORT),
    label: '',
    isSubmitted: false,
  });
  const { input, portText, label } = fields;
  // With no default port, only an input that names its own port parses.
  const explicitEndpoint = parseEndpoint(input, '');

  // A retry of the same values keeps its id, so it cannot add a second record.
  const updateFields = changes =>
    setFields({ ...fields, ...changes, id: createId() });

  return {
    input,
    label,
    portText: String(explicitEndpoint.port ?? portText),
    ...parseCertificateForm(fields, certificates),
    setInput: value => updateFields({ input: value }),
    setLabel: value => updateFields({ label: value }),
    setPortText: value =>
      updateFields({ portText: value, input: explicitEndpoint.host ?? input }),
    markSubmitted: () => setFields({ ...fields, isSubmitted: true }),
  };
}
