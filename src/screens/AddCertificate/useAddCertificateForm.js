import {
  DEFAULT_PORT,
  formatEndpoint,
  getEndpointErrorMessage,
  labelSchema,
  parseEndpoint,
} from '@certleaf/domain';
import { useState } from 'react';

import { getErrorMessage } from '../../domain/errorMessages.js';
import { useCertificates } from '../../hooks/useCertificates.js';
import { useServices } from '../../hooks/useServices.js';

/** A half-typed domain has these errors, so they wait for the submit. */
const DEFERRED_ERRORS = ['empty', 'invalidHost'];

function getFieldErrors({ input, label, isSubmitted }, endpoint, isDuplicate) {
  const errors = {
    label: labelSchema.safeParse(label).error?.issues[0].message,
  };
  const { error } = endpoint;
  if (isDuplicate) {
    errors.input = getErrorMessage({ reason: 'duplicate' });
  } else if (error && (isSubmitted || !DEFERRED_ERRORS.includes(error))) {
    const fieldName = parseEndpoint(input).error ? 'input' : 'port';
    errors[fieldName] = getEndpointErrorMessage(error, input);
  }
  return errors;
}

/** Holds the form's fields. request is null until all of them are valid. */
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
  const { id, input, portText, label } = fields;

  const endpoint = parseEndpoint(input, portText || DEFAULT_PORT);
  // With no default port, only an input that names its own port parses.
  const explicitEndpoint = parseEndpoint(input, '');
  const isDuplicate =
    !endpoint.error &&
    certificates.some(
      certificate =>
        certificate.id !== id &&
        formatEndpoint(certificate) === formatEndpoint(endpoint),
    );
  const errors = getFieldErrors(fields, endpoint, isDuplicate);
  const isValid = !endpoint.error && !isDuplicate && !errors.label;

  // A retry of the same values keeps its id, so it cannot add a second record.
  const updateFields = changes =>
    setFields({ ...fields, ...changes, id: createId() });

  return {
    input,
    label,
    portText: String(explicitEndpoint.port ?? portText),
    endpoint: endpoint.error ? null : endpoint,
    errors,
    request: isValid ? { id, ...endpoint, label: label.trim() || null } : null,
    setInput: value => updateFields({ input: value }),
    setLabel: value => updateFields({ label: value }),
    setPortText: value =>
      updateFields({ portText: value, input: explicitEndpoint.host ?? input }),
    markSubmitted: () => setFields({ ...fields, isSubmitted: true }),
  };
}
