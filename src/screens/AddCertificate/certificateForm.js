import {
  DEFAULT_PORT,
  formatEndpoint,
  getEndpointErrorMessage,
  labelSchema,
  parseEndpoint,
  parseEndpointFields,
  splitEndpoint,
} from '@certleaf/domain';

import { parseTagDraft } from '../../domain/certificates/tagDraft.js';
import { listTags } from '../../domain/certificates/tags.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';

/** Returns the message of an error of parseEndpointFields under its field's name. */
function getEndpointErrors({ error, field }, fields) {
  const { input, connectInput, isSubmitted } = fields;
  if (!error || (error === 'empty' && !isSubmitted)) {
    return {};
  }
  if (field === 'connectHost') {
    return { connectInput: getEndpointErrorMessage(error, connectInput) };
  }
  const fieldName = parseEndpoint(input).error ? 'input' : 'port';
  return { [fieldName]: getEndpointErrorMessage(error, input) };
}

/** Like getEndpointErrors for an ApiError; null when it concerns no field. */
export function getRequestErrors(error) {
  if (!['duplicate', 'invalidHost', 'notPublic'].includes(error.reason)) {
    return null;
  }
  const fieldName =
    error.details?.field === 'connectHost' ? 'connectInput' : 'input';
  return { [fieldName]: getErrorMessage(error) };
}

/** Reduces input to its host if its port or scheme would override the port field. */
export function removePortFromInput(input) {
  const { host, portText, serviceName } = splitEndpoint(input);
  return portText || serviceName ? host : input;
}

/**
 * Validates the fields of the form against the saved certificates. values is
 * {label, tagChanges}, or null until every field is valid. isEndpointSaved is
 * whether the certificate with fields.id has this endpoint already.
 */
export function parseCertificateForm(fields, certificates) {
  const { id, input, portText, connectInput, savedTags, tagDraft } = fields;
  const endpoint = parseEndpointFields({
    host: input,
    port: portText || DEFAULT_PORT,
    connectHost: connectInput,
  });
  const endpointText = endpoint.error ? null : formatEndpoint(endpoint);
  const savedCertificate = certificates.find(
    certificate => formatEndpoint(certificate) === endpointText,
  );
  const isEndpointSaved = savedCertificate?.id === id;
  const isDuplicate = Boolean(savedCertificate) && !isEndpointSaved;
  const isEndpointValid = !endpoint.error && !isDuplicate;
  const { data: label, error: labelError } = labelSchema.safeParse(
    fields.label,
  );
  const { changes: tagChanges, error: tagError } = parseTagDraft(
    tagDraft,
    [savedTags],
    listTags(certificates),
  );

  return {
    endpoint: isEndpointValid ? endpoint : null,
    isEndpointSaved,
    errors: {
      label: labelError?.issues[0].message,
      ...(isDuplicate
        ? getRequestErrors({ reason: 'duplicate' })
        : getEndpointErrors(endpoint, fields)),
    },
    values:
      isEndpointValid && !labelError && !tagError
        ? { label: label || null, tagChanges }
        : null,
  };
}
