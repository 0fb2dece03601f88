export { STAND_IN_HOSTS } from './standInHosts.js';
export { startStandInServers } from './standInServers.js';
export { resetStandInHosts, setStandInHost } from './standInState.js';
