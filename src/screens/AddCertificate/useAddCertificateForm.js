import { DEFAULT_PORT, parseEndpoint } from '@certleaf/domain';
import { useState } from 'react';

import { EMPTY_TAG_DRAFT } from '../../domain/certificates/tagDraft.js';
import { listTags } from '../../domain/certificates/tags.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useDebouncedValue } from '../../hooks/ui/useDebouncedValue.js';
import { useServices } from '../../hooks/useServices.js';
import {
  parseCertificateForm,
  removePortFromInput,
} from './certificateForm.js';

// A prefix of a valid name can have an error: "www.lan" of "www.landrover.com".
const ERROR_DELAY_MS = 1000;

export function useAddCertificateForm() {
  const { createId } = useServices();
  const certificateViews = useCertificateViews();
  const [fields, setFields] = useState({
    id: null,
    input: '',
    portText: String(DEFAULT_PORT),
    label: '',
    savedTags: [],
    tagDraft: EMPTY_TAG_DRAFT,
    isSubmitted: false,
  });
  const { input, portText, label, savedTags, tagDraft } = fields;
  const debouncedInput = useDebouncedValue(input, ERROR_DELAY_MS);
  const isTyping = debouncedInput !== input && !fields.isSubmitted;
  const { errors, ...parsedForm } = parseCertificateForm(
    fields,
    certificateViews,
  );
  // With no default port, only an input that names its own port parses.
  const explicitEndpoint = parseEndpoint(input, '');

  // A retry of the same values keeps its id, so it cannot add a second record.
  const updateFields = changes =>
    setFields({ ...fields, ...changes, id: createId(), isSubmitted: false });

  return {
    input,
    label,
    savedTags,
    tagDraft,
    knownTags: listTags(certificateViews),
    portText: String(explicitEndpoint.port ?? portText),
    ...parsedForm,
    errors: isTyping ? { ...errors, input: undefined } : errors,
    setInput: value => updateFields({ input: value }),
    setLabel: value => updateFields({ label: value }),
    setTagDraft: value => updateFields({ tagDraft: value }),
    setPortText: value =>
      updateFields({ portText: value, input: removePortFromInput(input) }),
    markSubmitted: () => setFields({ ...fields, isSubmitted: true }),
  };
}
