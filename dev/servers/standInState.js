import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { readOptionalJson, writeJsonAtomically } from '../stateFiles.js';
import { getBuiltInScenario } from './standInHosts.js';

const DEFAULT_STATE_DIRECTORY = fileURLToPath(
  new URL('../../build/stand-ins', import.meta.url),
);
const FIRST_ADDRESS_OCTET = 10;

function getStatePath(...segments) {
  const directory =
    process.env.DEV_STAND_IN_DIRECTORY ?? DEFAULT_STATE_DIRECTORY;
  return path.join(directory, ...segments);
}

function getScenarioPath(host) {
  return getStatePath('hosts', encodeURIComponent(host));
}

export function writeServerInfo(serverInfo) {
  writeJsonAtomically(getStatePath('server.json'), serverInfo);
}

/** Returns {port, closedPort, rootPem, distrustedRootPem} of the running servers. */
export function readServerInfo() {
  const filePath = getStatePath('server.json');
  const serverInfo = readOptionalJson(filePath);
  if (serverInfo === null) {
    throw new Error(`${filePath} is missing; call startStandInServers() first`);
  }
  return serverInfo;
}

/** Replaces what host serves, with immediate effect in every process. */
export function setStandInHost(host, scenario) {
  writeJsonAtomically(getScenarioPath(host), scenario);
}

/** Undoes every call of setStandInHost. */
export function resetStandInHosts() {
  fs.rmSync(getStatePath('hosts'), { recursive: true, force: true });
}

/**
 * Returns one scenario per address of host, each with its address, or null when
 * host is not a stand-in.
 */
export function getAddressScenarios(host) {
  const scenario =
    readOptionalJson(getScenarioPath(host)) ?? getBuiltInScenario(host);
  if (scenario === null) {
    return null;
  }
  if (scenario.failure === 'dns') {
    return [];
  }
  const { addresses = [{}], ...sharedFields } = scenario;
  return addresses.map((addressFields, index) => ({
    address: `203.0.113.${FIRST_ADDRESS_OCTET + index}`,
    ...sharedFields,
    ...addressFields,
  }));
}
