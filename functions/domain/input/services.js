const PORT_BY_SERVICE = new Map(
  Object.entries({
    amqps: 5671,
    ftp: 21,
    ftps: 990,
    https: 443,
    imap: 143,
    imaps: 993,
    ircs: 6697,
    ldap: 389,
    ldaps: 636,
    mariadb: 3306,
    mqtts: 8883,
    mysql: 3306,
    pop3: 110,
    pop3s: 995,
    postgres: 5432,
    postgresql: 5432,
    sips: 5061,
    // The checker cannot connect to port 25.
    smtp: 587,
    smtps: 465,
    submission: 587,
    submissions: 465,
  }),
);

// 21, 110, 143 and 389 are omitted: they are as likely a date or days left.
const WELL_KNOWN_TLS_PORTS = [...PORT_BY_SERVICE.values()]
  .filter(port => port >= 443)
  .concat(563, 853, 992, 994, 2376, 2525, 5986, 6432, 6514)
  .map(String);

/** Returns the port of a URL scheme or service name, or undefined. */
export function getServicePort(serviceName) {
  return PORT_BY_SERVICE.get(serviceName.toLowerCase());
}

/** Returns whether cell means a port even without a colon or a column title. */
export function isWellKnownPort(cell = '') {
  const text = cell.normalize('NFKC');
  return (
    /^\d*443$/.test(text) ||
    WELL_KNOWN_TLS_PORTS.includes(text) ||
    getServicePort(text) !== undefined
  );
}

/** Returns the first word of cells that is a well-known port, or undefined. */
export function findWellKnownPort(cells) {
  return cells.flatMap(cell => cell.split(/[\s/()]/)).find(isWellKnownPort);
}
