import { LIMITS, MINUTE_MS } from '@certleaf/domain';

import { renderLayout } from './layout.js';

const INSTRUCTION =
  'Enter this code in the Certleaf app to get certificate alerts at this address.';
const NOTE = `It expires in ${LIMITS.verificationCodeLifetimeMs / MINUTE_MS} minutes. If you didn’t ask for it, ignore this email: you won’t get any alerts.`;

const CONTENT_TEMPLATE = `<p style="margin:0;color:#475569">{{instruction}}</p>
<p style="margin:20px 0;padding:16px;background:#f1f5f9;border-radius:10px;font:700 32px/1.2 Menlo,Consolas,monospace;letter-spacing:8px;text-align:center">{{code}}</p>
<p style="margin:0;font-size:13px;color:#475569">{{note}}</p>`;

export function buildVerificationMail(code) {
  return {
    subject: `${code} is your Certleaf code`,
    text: [INSTRUCTION, code, NOTE].join('\n\n'),
    html: renderLayout(CONTENT_TEMPLATE, {
      title: 'Verify your email',
      instruction: INSTRUCTION,
      code,
      note: NOTE,
    }),
  };
}
