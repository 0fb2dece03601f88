import Mustache from 'mustache';

// Mail clients drop flexbox and most style sheets, hence tables and inline styles.
const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>{{title}}</title>
</head>
<body style="margin:0;background:#f1f5f9">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#f1f5f9">
<tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:600px;table-layout:fixed;font:15px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#0f172a;text-align:left;overflow-wrap:break-word">
<tr><td style="padding:16px 24px;background:#0f172a;border-radius:12px 12px 0 0;font-size:18px;font-weight:700;color:#f8fafc">Cert<span style="color:#34d399">leaf</span></td></tr>
<tr><td style="padding:24px;background:#ffffff;border:1px solid #e2e8f0;border-top:0;border-radius:0 0 12px 12px">
<h1 style="margin:0 0 4px;font-size:22px;line-height:1.3">{{title}}</h1>
{{> content}}
</td></tr>
{{#unsubscribeUrl}}
<tr><td style="padding:16px 24px;font-size:13px;color:#475569;text-align:center">
This address was verified for alerts in the Certleaf app.
<a href="{{.}}" style="color:#1d4ed8">Unsubscribe</a>
</td></tr>
{{/unsubscribeUrl}}
</table>
</td></tr>
</table>
</body>
</html>
`;

// The last two labels and the port of a host that a phone's line may not hold.
// The lookahead excludes a URL, which can be the value of an attribute.
const LONG_ENDPOINT_END_PATTERN =
  /(?<=[\w.-]{10})(?:\.[\w-]+){2}:\d+(?=:? |$)/g;

/** Lets a long endpoint wrap before its domain, and not inside its port. */
function escapeValue(value) {
  return Mustache.escape(value).replace(LONG_ENDPOINT_END_PATTERN, '<wbr>$&');
}

/** Renders contentTemplate under view.title. Mustache escapes every value. */
export function renderLayout(contentTemplate, view) {
  return Mustache.render(
    LAYOUT_TEMPLATE,
    view,
    { content: contentTemplate },
    { escape: escapeValue },
  );
}
