const URI_PREFIX = 'data:text/html;charset=utf-8,';

/** Returns the HTML inside a URI from the fake printer. */
export function getPrintedHtml(uri) {
  return decodeURIComponent(uri.slice(URI_PREFIX.length));
}

/** A printer whose output is the HTML itself, as a data URI. */
export function createFakePrinter() {
  return { printToPdf: async html => URI_PREFIX + encodeURIComponent(html) };
}
