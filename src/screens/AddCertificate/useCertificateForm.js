import { DEFAULT_PORT, parseEndpoint } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EMPTY_TAG_DRAFT } from '../../domain/certificates/tagDraft.js';
import { listTags } from '../../domain/certificates/tags.js';
import { isSameJson } from '../../domain/equality.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useDebouncedValue } from '../../hooks/ui/useDebouncedValue.js';
import { useFormExit } from '../../hooks/ui/useFormExit.js';
import { useServices } from '../../hooks/useServices.js';
import {
  getRequestErrors,
  parseCertificateForm,
  removePortFromInput,
} from './certificateForm.js';

// A prefix of a valid name can have an error: "www.lan" of "www.landrover.com".
const ERROR_DELAY_MS = 1000;

function getInitialFields({ host, port = DEFAULT_PORT, connectHost, label }) {
  return {
    input: host ?? '',
    portText: String(port),
    connectInput: connectHost ?? '',
    label: label ?? '',
    tagDraft: EMPTY_TAG_DRAFT,
  };
}

function useIsTyping(text) {
  return useDebouncedValue(text, ERROR_DELAY_MS) !== text;
}

/**
 * The state of the form for certificate, which is {} in Add. Valid input goes to
 * saveValues({id, endpoint, isEndpointSaved, label, tagChanges}), which resolves
 * to whether it has saved them; the form then closes.
 */
export function useCertificateForm(certificate, saveValues) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const certificateViews = useCertificateViews();
  const [initialFields] = useState(() => getInitialFields(certificate));
  const [fields, setFields] = useState(initialFields);
  // A retry of the same fields keeps newId, so it cannot add a second record.
  const [attempt, setAttempt] = useState({ newId: null, isSubmitted: false });
  const { input, portText, connectInput } = fields;
  const { isSubmitted, requestErrors } = attempt;
  const { id = attempt.newId, tags: savedTags = [] } = certificate;
  const { endpoint, isEndpointSaved, errors, values } = parseCertificateForm(
    { ...fields, id, savedTags, isSubmitted },
    certificateViews,
  );
  const isTyping = useIsTyping(`${input} ${connectInput}`) && !isSubmitted;
  const { runAction, isRunning: isSaving } = useAsyncAction(saveForm);
  const formExit = useFormExit(!isSameJson(fields, initialFields) && !isSaving);

  function updateFields(changes) {
    setFields({ ...fields, ...changes });
    setAttempt({ newId: createId(), isSubmitted: false });
  }

  async function saveForm() {
    try {
      if (await saveValues({ id, endpoint, isEndpointSaved, ...values })) {
        formExit.leaveScreen();
      }
    } catch (error) {
      if (!getRequestErrors(error) || !navigation.isFocused()) {
        throw error;
      }
      setAttempt({ ...attempt, requestErrors: getRequestErrors(error) });
    }
  }

  function submitForm() {
    setAttempt({ newId: attempt.newId, isSubmitted: true });
    if (values !== null && !isSaving) {
      runAction();
    }
  }

  return {
    ...fields,
    // With no default port, only an input that names its own port parses.
    portText: String(parseEndpoint(input, '').port ?? portText),
    savedTags,
    knownTags: listTags(certificateViews),
    endpoint: requestErrors ? null : endpoint,
    isEndpointSaved,
    errors:
      requestErrors ??
      (isTyping ? { port: errors.port, label: errors.label } : errors),
    isSaving,
    discardDialogProps: formExit.dialogProps,
    setInput: value => updateFields({ input: value }),
    setPortText: value =>
      updateFields({ portText: value, input: removePortFromInput(input) }),
    setConnectInput: value => updateFields({ connectInput: value }),
    setLabel: value => updateFields({ label: value }),
    setTagDraft: value => updateFields({ tagDraft: value }),
    submitForm,
  };
}
