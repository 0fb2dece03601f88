import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, describe, test } from 'node:test';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../../../../dev/emulators.js';
import { setUpCertificate } from '../../support/scenarios.js';

const { backend, client, certificateId } = await setUpCertificate();
const environment = await initializeTestEnvironment({
  projectId: backend.projectId,
  firestore: {
    host: EMULATOR_HOST,
    port: EMULATOR_PORTS.firestore,
    rules: readFileSync(
      new URL('../../../../firestore.rules', import.meta.url),
      'utf8',
    ),
  },
});
// The client SDK logs each denied write.
setLogLevel('silent');
after(() => environment.cleanup());

const installationPath = `installations/${client.uid}`;
const certificatePath = `${installationPath}/certificates/${certificateId}`;

const OPERATIONS = {
  'read the installation': db => db.doc(installationPath).get(),
  'list the installations': db => db.collection('installations').get(),
  'set proOwned': db => db.doc(installationPath).update({ proOwned: true }),
  'set slotTotal': db => db.doc(installationPath).update({ slotTotal: 628 }),
  'delete the installation': db => db.doc(installationPath).delete(),
  'create an installation with PRO': db =>
    db.doc('installations/another-uid').set({ proOwned: true }),
  'read a certificate': db => db.doc(certificatePath).get(),
  'edit a certificate': db => db.doc(certificatePath).update({ label: 'Shop' }),
  'create a certificate': db =>
    db
      .collection(`${installationPath}/certificates`)
      .add({ host: 'example.net' }),
  'query all channels': db => db.collectionGroup('channels').get(),
  'create a purchase': db =>
    db.collection('purchases').add({ installationIds: [client.uid] }),
  'queue a check job': db =>
    db.collection('checkJobs').add({ certificatePaths: [certificatePath] }),
  'queue a dispatch job': db =>
    db.collection('dispatchJobs').add({ installationIds: [client.uid] }),
  'list the dispatch jobs': db => db.collection('dispatchJobs').get(),
  'queue a deletion job': db =>
    db.collection('deletionJobs').add({ installationId: client.uid }),
  'list the deletion jobs': db => db.collection('deletionJobs').get(),
  'queue a transfer job': db =>
    db.collection('transferJobs').add({ installationId: client.uid }),
  'list the transfer jobs': db => db.collection('transferJobs').get(),
  'set recoveryCodeHash': db =>
    db.doc(installationPath).update({ recoveryCodeHash: 'hash' }),
  'reset the rate limit': db => db.doc(`rateLimits/${client.uid}`).delete(),
};

for (const [role, context] of [
  ['the owner', environment.authenticatedContext(client.uid)],
  ['another installation', environment.authenticatedContext('another-uid')],
  ['a signed-out client', environment.unauthenticatedContext()],
]) {
  describe(role, () => {
    const db = context.firestore();

    for (const [description, runOperation] of Object.entries(OPERATIONS)) {
      test(`cannot ${description}`, async () => {
        await assert.rejects(runOperation(db), { code: 'permission-denied' });
      });
    }
  });
}
