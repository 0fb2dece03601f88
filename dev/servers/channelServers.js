import { simpleParser } from 'mailparser';

import {
  initializeChannelState,
  readRawMails,
  writeRawMail,
} from './channelState.js';
import { startSmtpServer } from './smtpServer.js';
import { WEBHOOK_RECEIVER_PORT } from './standInHosts.js';
import { respondByPath, startWebhookServer } from './webhookServer.js';

/** Starts the dev SMTP server, and the receiver of https://hooks.example.com. */
export async function startChannelServers({ printLogs = true } = {}) {
  function printMessage(...lines) {
    if (printLogs) {
      console.log(`\n${lines.join('\n')}\n`);
    }
  }

  const webhookServer = await startWebhookServer((request, response) => {
    printMessage(
      `Webhook to ${request.headers.host}${request.url}`,
      request.body,
    );
    respondByPath(request, response);
  }, WEBHOOK_RECEIVER_PORT);

  const smtpServer = await startSmtpServer(async rawMail => {
    const filePath = writeRawMail(rawMail);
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

/** Returns the parsed mails that address has received, oldest first. */
export async function listReceivedMails(address) {
  const mails = await Promise.all(
    readRawMails().map(rawMail => simpleParser(rawMail)),
  );

  return mails.filter(mail => mail.to.text === address);
}

/** Returns the code in the newest mail to address. */
export async function readVerificationCode(address) {
  const mails = await listReceivedMails(address);

  return mails.at(-1).subject.match(/\d{6}/)[0];
}
