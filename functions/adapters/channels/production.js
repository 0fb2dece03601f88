import {
  defineInt,
  defineSecret,
  defineString,
  projectID,
} from 'firebase-functions/params';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 465 });
const smtpUser = defineSecret('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const senderAddress = defineString('MAIL_SENDER_ADDRESS');

export const mailSecrets = [smtpUser, smtpPassword];

/** A parameter has a value only while a function runs, not during a deploy. */
export function getMailConfig() {
  return {
    host: smtpHost.value(),
    port: smtpPort.value(),
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    senderAddress: senderAddress.value(),
    unsubscribeUrl: `https://us-central1-${projectID.value()}.cloudfunctions.net/unsubscribeEmail`,
  };
}
