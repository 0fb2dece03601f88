import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

// The backup rules in android/app/src/main/res/ include only this directory.
const DIRECTORY_PATH = `${DocumentDirectoryPath}/identity`;

async function readIdentityFile(key) {
  const path = `${DIRECTORY_PATH}/${key}`;
  return (await exists(path)) ? readFile(path, 'utf8') : null;
}

async function writeIdentityFile(key, value) {
  if ((await readIdentityFile(key)) !== value) {
    await mkdir(DIRECTORY_PATH);
    await writeFile(`${DIRECTORY_PATH}/${key}`, value, 'utf8');
  }
}

/**
 * Returns {getItem, setItem} for the only values that the system's migration and
 * encrypted backups carry to another phone. Android's Keystore would not move.
 */
export function createIdentityStorage() {
  return Platform.OS === 'ios'
    ? requireNativeModule('IdentityKeychain')
    : { getItem: readIdentityFile, setItem: writeIdentityFile };
}
