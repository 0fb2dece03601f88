import { formatShortEndpoint, isWatchOpen } from '@certleaf/domain';
import { useState } from 'react';

import {
  getCheckErrorMessage,
  getCheckResultMessage,
} from '../../domain/certificates/certificateText.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { describeEarlierReplacement } from './renewalView.js';

function getResultMessage(certificate) {
  const { status, renewalWatch } = certificate;
  const hasProblem = status === 'error' || status === 'invalid';
  if (renewalWatch.state === 'idle' || hasProblem) {
    return getCheckResultMessage(certificate);
  }
  const outcome = isWatchOpen(renewalWatch) ? 'not confirmed yet' : 'confirmed';
  return `Renewal of ${formatShortEndpoint(certificate)} ${outcome}`;
}

/**
 * Returns the actions of the watch card, and question: the props of the dialog
 * that asks before a renewal that Certleaf has already seen is watched again.
 */
export function useRenewalActions(certificateView) {
  const { id } = certificateView;
  const { cancelRenewalWatch, markRenewed, recheckRenewal } =
    useCertificateActions();
  const { showMessage } = useSnackbar();
  const [question, setQuestion] = useState({ isVisible: false });
  const closeQuestion = () =>
    setQuestion(shownQuestion => ({ ...shownQuestion, isVisible: false }));
  const describeError = error => getCheckErrorMessage(certificateView, error);

  const markAction = useAsyncAction(
    async ({ isAnotherRenewal = false } = {}) => {
      closeQuestion();
      const { certificate } = await markRenewed(id, { isAnotherRenewal });
      const replacementText = describeEarlierReplacement(certificate);
      if (replacementText) {
        setQuestion({ ...replacementText, isVisible: true });
      } else {
        showMessage(getResultMessage(certificate));
      }
    },
    describeError,
  );

  return {
    markAction,
    recheckAction: useAsyncAction(async () => {
      const { certificate } = await recheckRenewal(id);
      showMessage(getResultMessage(certificate));
    }, describeError),
    cancelAction: useAsyncAction(async () => {
      await cancelRenewalWatch(id);
      showMessage(`Watch on ${formatShortEndpoint(certificateView)} cancelled`);
    }),
    question: {
      ...question,
      onConfirm: () => markAction.runAction({ isAnotherRenewal: true }),
      onDismiss: closeQuestion,
    },
  };
}
