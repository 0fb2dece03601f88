import { once } from 'node:events';
import { connect } from 'node:net';

import { EMULATOR_HOST } from '../emulators.js';

export async function isPortListening(port) {
  const socket = connect(port, EMULATOR_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
