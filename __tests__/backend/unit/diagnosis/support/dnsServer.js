import dgram from 'node:dgram';
import { once } from 'node:events';
import { isIPv4, isIPv6 } from 'node:net';

import dnsPacket from 'dns-packet';

const RESPONSE_CODES = { SERVFAIL: 2, NXDOMAIN: 3 };

function findAnswers(zone, name, type) {
  const { cname, addresses = [], caa = [] } = zone[name] ?? {};
  if (cname) {
    const alias = { name, type: 'CNAME', data: cname };
    return [alias, ...findAnswers(zone, cname, type)];
  }
  if (type === 'CAA') {
    return caa.map(([tag, value, flags = 0]) => ({
      name,
      type,
      data: { tag, value, flags },
    }));
  }
  return addresses
    .filter(type === 'A' ? isIPv4 : isIPv6)
    .map(data => ({ name, type, data }));
}

/**
 * Starts a DNS server on loopback and returns its address and port. zone maps a
 * name to {addresses}, {caa: [[tag, value, flags]]}, {cname},
 * {error: 'SERVFAIL'} or {isUnanswered: true}.
 */
export async function startDnsServer(t, zone) {
  const socket = dgram.createSocket('udp4', (message, sender) => {
    const { id, questions } = dnsPacket.decode(message);
    const [{ name, type }] = questions;
    const { error, isUnanswered } = zone[name] ?? { error: 'NXDOMAIN' };
    if (isUnanswered) {
      return;
    }
    const response = dnsPacket.encode({
      id,
      type: 'response',
      flags: dnsPacket.RECURSION_AVAILABLE + (RESPONSE_CODES[error] ?? 0),
      questions,
      answers: findAnswers(zone, name, type),
    });
    socket.send(response, sender.port, sender.address);
  });
  socket.bind(0, '127.0.0.1');
  await once(socket, 'listening');
  t.after(() => socket.close());
  return `127.0.0.1:${socket.address().port}`;
}
