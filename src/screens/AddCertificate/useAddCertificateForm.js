import { DEFAULT_PORT, parseEndpoint } from '@certleaf/domain';
import { useState } from 'react';

import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useServices } from '../../hooks/useServices.js';
import { parseCertificateForm } from './certificateForm.js';

export function useAddCertificateForm() {
  const { createId } = useServices();
  const certificateViews = useCertificateViews();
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
    ...parseCertificateForm(fields, certificateViews),
    setInput: value => updateFields({ input: value }),
    setLabel: value => updateFields({ label: value }),
    setPortText: value =>
      updateFields({ portText: value, input: explicitEndpoint.host ?? input }),
    markSubmitted: () => setFields({ ...fields, isSubmitted: true }),
  };
}
