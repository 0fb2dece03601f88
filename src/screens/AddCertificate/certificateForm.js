import {
  DEFAULT_PORT,
  formatEndpoint,
  getEndpointErrorMessage,
  labelSchema,
  parseEndpoint,
} from '@certleaf/domain';

import { getErrorMessage } from '../../domain/errors/errorMessages.js';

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

/**
 * Validates the fields of the Add form against the saved certificates. request
 * is null until all of them are valid.
 */
export function parseCertificateForm(fields, certificates) {
  const { id, input, portText, label } = fields;
  const endpoint = parseEndpoint(input, portText || DEFAULT_PORT);
  const isDuplicate =
    !endpoint.error &&
    certificates.some(
      certificate =>
        certificate.id !== id &&
        formatEndpoint(certificate) === formatEndpoint(endpoint),
    );
  const errors = getFieldErrors(fields, endpoint, isDuplicate);
  const isValid = !endpoint.error && !isDuplicate && !errors.label;

  return {
    endpoint: endpoint.error ? null : endpoint,
    errors,
    request: isValid ? { id, ...endpoint, label: label.trim() || null } : null,
  };
}
