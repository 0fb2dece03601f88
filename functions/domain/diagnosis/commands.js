import { formatHostPort, isIpAddress } from '../input/index.js';
import { getStartTlsProtocol } from './ports.js';

const LINE_CONTINUATION = ' \\\n  ';
// These select one certificate of a server that has both.
const SIGALGS_BY_KEY_TYPE = {
  RSA: 'RSA-PSS+SHA256:RSA+SHA256',
  ECDSA: 'ECDSA+SHA256:ECDSA+SHA384',
};

function quoteArgument(value) {
  return /^[\w.:-]+$/.test(value) ? value : `'${value.replace(/'/g, "'\\''")}'`;
}

function buildClientCommand({ host, port, targetHost, scope }, lastLines) {
  const target = scope?.address ?? targetHost;
  const sigalgs = SIGALGS_BY_KEY_TYPE[scope?.keyType];
  const protocol = getStartTlsProtocol(port);
  return [
    'openssl s_client',
    `-connect ${quoteArgument(formatHostPort({ host: target, port }))}`,
    !isIpAddress(host) && `-servername ${quoteArgument(host)}`,
    protocol && `-starttls ${protocol}`,
    sigalgs && `-sigalgs ${sigalgs}`,
    ...lastLines,
  ]
    .filter(Boolean)
    .join(LINE_CONTINUATION);
}

function buildLeafCommand(context, options) {
  return buildClientCommand(context, [
    '</dev/null | openssl x509',
    `-noout ${options}`,
  ]);
}

/** Read-only shell commands, each with the step that introduces it. */
export const COMMANDS = {
  dns: {
    step: 'See what public DNS answers:',
    buildCommand: ({ targetHost }) =>
      `dig @1.1.1.1 -q ${quoteArgument(targetHost)}`,
  },
  caa: {
    step: 'See the CAA records:',
    buildCommand: ({ host, details }) =>
      `dig @1.1.1.1 -t CAA -q ${quoteArgument(details.domain ?? host)}`,
  },
  handshake: {
    step: 'Try it from outside your network:',
    buildCommand: context => buildClientCommand(context, ['</dev/null']),
  },
  modernHandshake: {
    step: 'See whether TLS 1.2 works:',
    buildCommand: context =>
      buildClientCommand(context, ['-tls1_2 </dev/null']),
  },
  chain: {
    step: 'See the chain that the server sends:',
    buildCommand: context =>
      buildClientCommand(context, ['-showcerts </dev/null']),
  },
  dates: {
    step: 'See the dates of what the server sends:',
    buildCommand: context => buildLeafCommand(context, '-dates'),
  },
  leaf: {
    step: 'See the certificate that the server sends:',
    buildCommand: context => buildLeafCommand(context, '-text'),
  },
};
