import net from 'node:net';

import { simpleParser } from 'mailparser';

import {
  createAuthority,
  createLeaf,
  getServerCredentials,
} from '../../../dev/servers/certificates.js';
import {
  createTlsHandler,
  forwardConnection,
} from '../../../dev/servers/connectionHandlers.js';
import {
  LOOPBACK_ADDRESS,
  startLoopbackServer,
} from '../../../dev/servers/loopbackServer.js';
import { startSmtpServer } from '../../../dev/servers/smtpServer.js';
import {
  respondByPath,
  startWebhookServer,
} from '../../../dev/servers/webhookServer.js';
import { createNetwork } from '../../../functions/adapters/network/index.js';

export const RECEIVER_URL = 'https://hooks.example.com';
export const PUBLIC_ADDRESS = '93.184.215.14';

const authority = createAuthority();
const productionNetwork = createNetwork([authority.pem]);

/**
 * Starts an HTTPS receiver for the test t. Its network has the production
 * address guard, resolves every name to receiver.addresses, and sends every
 * connection to the receiver on loopback.
 */
export async function startReceiver(t, leafOptions = {}) {
  const receiver = {
    addresses: [PUBLIC_ADDRESS],
    requests: [],
    sendResponse: respondByPath,
  };
  const httpServer = await startWebhookServer((request, response) => {
    receiver.requests.push(request);
    receiver.sendResponse(request, response);
  });
  const leaf = createLeaf({
    issuer: authority,
    sans: ['hooks.example.com'],
    ...leafOptions,
  });
  const tlsServer = await startLoopbackServer(
    createTlsHandler(getServerCredentials([leaf]), socket =>
      forwardConnection(socket, httpServer.port),
    ),
  );
  t.after(() => Promise.all([tlsServer.stop(), httpServer.stop()]));

  receiver.network = {
    ...productionNetwork,
    resolver: {
      resolve4: async () => receiver.addresses,
      resolve6: async () => [],
    },
    connectSocket: () => net.connect(tlsServer.port, LOOPBACK_ADDRESS),
  };
  return receiver;
}

/** Starts an SMTP server for the test t, which collects parsed mails. */
export async function startMailbox(t, serverOptions) {
  const mails = [];
  const { smtpConfig, stop } = await startSmtpServer(async rawMail => {
    mails.push(await simpleParser(rawMail, { skipTextToHtml: true }));
  }, serverOptions);
  t.after(stop);

  const mailConfig = {
    ...smtpConfig,
    senderAddress: 'alerts@certleaf.example',
    unsubscribeUrl: 'https://functions.example.com/unsubscribeEmail',
  };
  return { mails, mailConfig };
}

/** Returns SMTP server options whose hookName answers with responseCode and text. */
export function createRejectionOptions(
  responseCode,
  { hookName = 'onRcptTo', text = 'recipient rejected' } = {},
) {
  return {
    [hookName]: (...hookArguments) => {
      const callback = hookArguments.at(-1);
      callback(Object.assign(new Error(text), { responseCode }));
    },
  };
}
