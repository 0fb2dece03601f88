import {
  applyTagChanges,
  DEFAULT_PORT,
  formatEndpoint,
  getEndpointErrorMessage,
  labelSchema,
  parseEndpoint,
  splitEndpoint,
} from '@certleaf/domain';

import { parseTagDraft } from '../../domain/certificates/tagDraft.js';
import { listTags } from '../../domain/certificates/tags.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';

function getFieldErrors({ input, label, isSubmitted }, endpoint, isDuplicate) {
  const errors = {
    label: labelSchema.safeParse(label).error?.issues[0].message,
  };
  const { error } = endpoint;
  if (isDuplicate) {
    errors.input = getErrorMessage({ reason: 'duplicate' });
  } else if (error && (isSubmitted || error !== 'empty')) {
    const fieldName = parseEndpoint(input).error ? 'input' : 'port';
    errors[fieldName] = getEndpointErrorMessage(error, input);
  }
  return errors;
}

/** Reduces input to its host if its port or scheme would override the port field. */
export function removePortFromInput(input) {
  const { host, portText, serviceName } = splitEndpoint(input);
  return portText || serviceName ? host : input;
}

/**
 * Validates the fields of the Add form against the saved certificates. request
 * is null until all of them are valid. isSaved is whether an attempt whose
 * response was lost has added the certificate.
 */
export function parseCertificateForm(fields, certificates) {
  const { id, input, portText, label, savedTags, tagDraft } = fields;
  const endpoint = parseEndpoint(input, portText || DEFAULT_PORT);
  const savedCertificate = endpoint.error
    ? null
    : certificates.find(
        certificate => formatEndpoint(certificate) === formatEndpoint(endpoint),
      );
  const isSaved = savedCertificate?.id === id;
  const isDuplicate = Boolean(savedCertificate) && !isSaved;
  const errors = getFieldErrors(fields, endpoint, isDuplicate);
  const { changes: tagChanges, error: tagError } = parseTagDraft(
    tagDraft,
    [savedTags],
    listTags(certificates),
  );
  const isValid = !endpoint.error && !isDuplicate && !errors.label && !tagError;

  return {
    endpoint: endpoint.error || isDuplicate ? null : endpoint,
    errors,
    isSaved,
    request: isValid
      ? {
          id,
          ...endpoint,
          label: label.trim() || null,
          tags: applyTagChanges(savedTags, tagChanges),
        }
      : null,
  };
}
