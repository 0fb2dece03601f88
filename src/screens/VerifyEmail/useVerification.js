import { LIMITS, SECOND_MS } from '@certleaf/domain';
import { useEffect, useState } from 'react';

import {
  sendVerificationCode,
  verifyEmail,
} from '../../application/channels/channelRequests.js';
import { getChannelErrorMessage } from '../../domain/channels/channelErrors.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useFormAction } from '../../hooks/actions/useFormAction.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { describeCodeAge, parseCodeInput } from './verificationCode.js';

const CODE_LENGTH = LIMITS.verificationCodeLength;
const FIELD_BY_REASON = {
  attemptLimit: 'code',
  codeExpired: 'code',
  wrongCode: 'code',
};

function useCodeAge(sentAt) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNowMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return describeCodeAge(sentAt, nowMs);
}

export function useVerification(channel, onVerified) {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const [code, setCode] = useState('');
  const channelId = channel.id;

  const { submitForm, isSubmitting, errors, setErrors } = useFormAction(
    async enteredCode => {
      await verifyEmail(services, {
        channelId,
        code: enteredCode,
      });
      showMessage(`${channel.address} is verified`);
      onVerified();
    },
    { fieldByReason: FIELD_BY_REASON, describeError: getChannelErrorMessage },
  );

  const resendAction = useAsyncAction(async () => {
    await sendVerificationCode(services, { channelId });
    changeCode('');
    showMessage('A new code is on its way');
  }, getChannelErrorMessage);

  /** Submits as soon as the last digit is entered. */
  function changeCode(text) {
    const nextCode = parseCodeInput(text, code);
    setCode(nextCode);
    setErrors({});
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      submitForm(nextCode);
    }
  }

  function verifyCode() {
    if (code.length === CODE_LENGTH) {
      submitForm(code);
    } else {
      setErrors({ code: `Enter all ${CODE_LENGTH} digits.` });
    }
  }

  return {
    ...useCodeAge(channel.verifyCodeSentAt),
    code,
    changeCode,
    error: errors.code,
    verifyCode,
    isVerifying: isSubmitting,
    resendCode: resendAction.runAction,
    isResending: resendAction.isRunning,
  };
}
