import { simpleParser } from 'mailparser';

import {
  initializeChannelState,
  readMessageFiles,
  writeMessageFile,
} from './channelState.js';
import { startSmtpServer } from './smtpServer.js';
import { WEBHOOK_RECEIVER_PORT } from './standInHosts.js';
import { respondByPath, startWebhookServer } from './webhookServer.js';

const MAIL_EXTENSION = '.eml';
const WEBHOOK_EXTENSION = '.webhook.json';

/** Starts the dev SMTP server, and the receiver of https://hooks.example.com. */
export async function startChannelServers({ printLogs }) {
  function printMessage(...lines) {
    if (printLogs) {
      console.log(`\n${lines.join('\n')}\n`);
    }
  }

  const webhookServer = await startWebhookServer((request, response) => {
    writeMessageFile(WEBHOOK_EXTENSION, JSON.stringify(request));
    printMessage(
      `Webhook to ${request.headers.host}${request.url}`,
      request.body,
    );
    respondByPath(request, response);
  }, WEBHOOK_RECEIVER_PORT);

  const smtpServer = await startSmtpServer(async rawMail => {
    const filePath = writeMessageFile(MAIL_EXTENSION, rawMail);
    const { to, subject, text } = await simpleParser(rawMail);
    printMessage(
      `Mail to ${to.text}: ${subject}`,
      text,
      `Saved as ${filePath}`,
    );
  });
  initializeChannelState(smtpServer.smtpConfig);

  return { stop: () => Promise.all([smtpServer.stop(), webhookServer.stop()]) };
}

/** Returns the {url, headers, body} of the requests to urlPath, oldest first. */
export function listReceivedWebhooks(urlPath) {
  return readMessageFiles(WEBHOOK_EXTENSION)
    .map(content => JSON.parse(content))
    .filter(request => request.url === urlPath);
}

/** Returns the parsed mails that address has received, oldest first. */
export async function listReceivedMails(address) {
  const mails = await Promise.all(
    readMessageFiles(MAIL_EXTENSION).map(rawMail => simpleParser(rawMail)),
  );

  return mails.filter(mail => mail.to.text === address);
}

/** Returns the code in the newest mail to address. */
export async function readVerificationCode(address) {
  const mails = await listReceivedMails(address);

  return mails.at(-1).subject.match(/\d{6}/)[0];
}
