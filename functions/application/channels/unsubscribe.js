import { renderLayout } from './mail/layout.js';

const TOKEN_PATTERN = /[?&]token=([\da-f]{64})(&|$)/;

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'Content-Type': 'text/html; charset=utf-8',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

const CONFIRMATION_PAGE = {
  httpCode: 200,
  title: 'Stop these alerts?',
  template: `<p style="margin:0 0 20px;color:#475569"><b style="color:#0f172a">{{address}}</b> will no longer hear about expiring or failing certificates.</p>
<form method="post">
<button style="min-height:48px;padding:0 24px;border:0;border-radius:10px;background:#2563eb;color:#ffffff;font:inherit;font-weight:600;cursor:pointer">Unsubscribe</button>
</form>`,
};

const UNSUBSCRIBED_PAGE = {
  httpCode: 200,
  title: 'You’re unsubscribed',
  template:
    '<p style="margin:0;color:#475569"><b style="color:#0f172a">{{address}}</b> gets no more alerts. To get them again, turn the address on in the app, under Settings, Email and webhooks.</p>',
};

const UNKNOWN_TOKEN_PAGE = {
  httpCode: 404,
  title: 'This link no longer works',
  template:
    '<p style="margin:0;color:#475569">The address was removed, or the link is incomplete. If alerts still arrive, use the link in the newest one.</p>',
};

/** Returns false if the channel was removed or transferred after it was found. */
function disableChannel(
  { installations },
  { installationId, id, unsubscribeToken },
) {
  return installations.runTransaction(installationId, async transaction => {
    const channel = await transaction.getChannel(id);
    if (channel?.unsubscribeToken !== unsubscribeToken) {
      return false;
    }
    transaction.setChannel({ ...channel, enabled: false });
    return true;
  });
}

/** Only a POST unsubscribes (RFC 8058): mail scanners GET every link. */
async function handleRequest(adapters, { method, url }) {
  const token = TOKEN_PATTERN.exec(url)?.[1];
  const channel =
    token && (await adapters.channels.findChannelByUnsubscribeToken(token));
  if (!channel) {
    return UNKNOWN_TOKEN_PAGE;
  }

  const { address, enabled } = channel;
  if (method === 'POST') {
    return (await disableChannel(adapters, channel))
      ? { ...UNSUBSCRIBED_PAGE, address }
      : handleRequest(adapters, { method, url });
  }
  return { ...(enabled ? CONFIRMATION_PAGE : UNSUBSCRIBED_PAGE), address };
}

export function createUnsubscribeHandler(adapters) {
  return async (request, response) => {
    const { httpCode, template, ...view } = await handleRequest(
      adapters,
      request,
    );

    response
      .writeHead(httpCode, RESPONSE_HEADERS)
      .end(renderLayout(template, view));
  };
}
