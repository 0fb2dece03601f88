import fs from 'node:fs';
import net from 'node:net';

import { createNetwork } from '../../functions/adapters/network/index.js';
import { LOOPBACK_ADDRESS } from '../servers/loopbackServer.js';
import { ROUTE_TEST_HOST } from '../servers/standInHosts.js';
import {
  getAddressScenarios,
  readServerInfo,
} from '../servers/standInState.js';

const DOCUMENTATION_ADDRESS_PATTERN = /^(203\.0\.113\.|2001:db8:)/;
const LOOPBACK_ADDRESS_PATTERN = /^(127\.|::1$)/;
const ROOT_DISTRUST_AFTER = Date.parse('2020-06-30T23:59:59Z');
const PEM_PATTERN =
  /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

/**
 * Returns the network of the dev backend. A name is looked up in
 * DEV_HOSTS_FILE, then among the stand-ins, and in public DNS only when
 * DEV_PUBLIC_DNS is 1. Of the private addresses in DEV_HOSTS_FILE, only loopback
 * ones are allowed. DEV_CA_FILE adds trusted roots.
 */
export function createDevNetwork(environment = process.env) {
  const serverInfo = readServerInfo();
  const isPublicEnabled = environment.DEV_PUBLIC_DNS === '1';
  const network = createNetwork([
    serverInfo.rootPem,
    ...readRoots(environment.DEV_CA_FILE),
  ]);
  const readHostsFile = createHostsFileReader(environment.DEV_HOSTS_FILE);
  const isCustomAddress = address =>
    readHostsFile().addresses.has(address) &&
    (LOOPBACK_ADDRESS_PATTERN.test(address) ||
      network.isAllowedAddress(address));

  async function resolveHost(host, family) {
    const addresses =
      readHostsFile().addressesByHost.get(host) ??
      getAddressScenarios(host)?.map(scenario => scenario.address);
    if (!addresses && isPublicEnabled) {
      return network.resolver.resolve(host, family === 4 ? 'A' : 'AAAA');
    }
    if (!addresses?.length) {
      throw Object.assign(new Error(`host ${host} does not resolve`), {
        code: 'ENOTFOUND',
      });
    }
    return addresses.filter(address => net.isIP(address) === family);
  }

  async function resolveCaa(domain) {
    const scenarios = getAddressScenarios(domain);
    return !scenarios && isPublicEnabled
      ? network.resolver.resolveCaa(domain)
      : (scenarios?.[0]?.caaRecords ?? []);
  }

  function connectSocket({ address, port, host, connectHost }) {
    // A host that is an IP address is never resolved, so it is mapped here.
    const [target] = readHostsFile().addressesByHost.get(address) ?? [address];
    const isPublic = isPublicEnabled && network.isAllowedAddress(target);
    return isPublic || isCustomAddress(target)
      ? network.connectSocket({ address: target, port, host })
      : connectToStandIn(serverInfo, { address, port, host, connectHost });
  }

  return {
    ...network,
    resolver: {
      resolve4: host => resolveHost(host, 4),
      resolve6: host => resolveHost(host, 6),
      resolveCaa,
    },
    routeTestHosts: [ROUTE_TEST_HOST],
    trustedRoots: [
      ...network.trustedRoots,
      { pem: serverInfo.distrustedRootPem, distrustAfter: ROOT_DISTRUST_AFTER },
    ],
    isAllowedAddress: address =>
      DOCUMENTATION_ADDRESS_PATTERN.test(address) ||
      network.isAllowedAddress(address) ||
      isCustomAddress(address),
    connectSocket,
    isInHostsFile: host => readHostsFile().addressesByHost.has(host),
  };
}

function connectToStandIn(serverInfo, { address, port, host, connectHost }) {
  const scenario = getAddressScenarios(connectHost ?? host)?.find(
    candidate => candidate.address === address,
  );
  if (scenario?.failure === 'noRoute') {
    const error = new Error(`no route to ${address}`);
    return new net.Socket().destroy(
      Object.assign(error, { code: 'ENETUNREACH' }),
    );
  }
  const isListening =
    scenario &&
    scenario.failure !== 'connection' &&
    (scenario.ports?.includes(port) ?? true);
  if (!isListening) {
    return net.connect(serverInfo.closedPort, LOOPBACK_ADDRESS);
  }
  const socket = net.connect(serverInfo.port, LOOPBACK_ADDRESS).setNoDelay();
  socket.write(`${JSON.stringify({ host, port, scenario })}\n`);
  return socket;
}

function readRoots(filePath) {
  if (!filePath) {
    return [];
  }
  const roots = fs.readFileSync(filePath, 'utf8').match(PEM_PATTERN);
  if (roots === null) {
    throw new Error(`DEV_CA_FILE ${filePath} holds no PEM certificate`);
  }
  return roots;
}

/** The reader parses the file again after an edit, which needs no restart. */
function createHostsFileReader(filePath) {
  let content = { addressesByHost: new Map(), addresses: new Set() };
  return () => {
    const modifiedAt = filePath ? fs.statSync(filePath).mtimeMs : undefined;
    if (modifiedAt !== content.modifiedAt) {
      const hosts = JSON.parse(fs.readFileSync(filePath, 'utf8'));
      content = {
        modifiedAt,
        addressesByHost: new Map(Object.entries(hosts)),
        addresses: new Set(Object.values(hosts).flat()),
      };
    }
    return content;
  };
}
