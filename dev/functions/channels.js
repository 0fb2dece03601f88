import { getFunctionsUrl } from '../emulators.js';
import { readSmtpConfig } from '../servers/channelState.js';

export function getDevMailConfig() {
  return {
    ...readSmtpConfig(),
    senderAddress: 'alerts@certleaf.example',
    unsubscribeUrl: `${getFunctionsUrl()}/unsubscribeEmail`,
  };
}
