import { DAY_MS, MINUTE_MS } from '@certleaf/domain';
import { act } from '@testing-library/react-native';

import { useCertificateActions } from '../../../../src/hooks/actions/useCertificateActions.js';
import { useCertificateViews } from '../../../../src/hooks/data/useCertificateViews.js';
import { advanceTimers } from '../../support/fakeTimers.js';
import { buildCertificate } from '../../support/records.js';
import { renderDataHook } from '../../support/renderDataHook.js';

const certificates = ['shop', 'blog', 'mail'].map(name =>
  buildCertificate({ host: `${name}.example.com`, daysLeft: 31 }),
);
const [shop, blog] = certificates;

function useCertificateList() {
  return { certificates: useCertificateViews(), ...useCertificateActions() };
}

function getChangedHosts(previousViews, nextViews) {
  return nextViews
    .filter(view => !previousViews.includes(view))
    .map(({ host }) => host);
}

test('pausing one certificate changes the identity of that one only', async () => {
  const { result } = await renderDataHook(useCertificateList, { certificates });
  const previousViews = result.current.certificates;

  await act(() =>
    result.current.updateCertificates([blog.id], { paused: true }),
  );

  expect(getChangedHosts(previousViews, result.current.certificates)).toEqual([
    blog.host,
  ]);
});

test('a minute that passes changes no identity', async () => {
  const { result, services } = await renderDataHook(useCertificateList, {
    certificates,
  });
  const previousViews = result.current.certificates;

  services.clock.advance(MINUTE_MS);
  await advanceTimers(MINUTE_MS);

  expect(getChangedHosts(previousViews, result.current.certificates)).toEqual(
    [],
  );
});

test('the status follows the clock without a sync', async () => {
  const { result, services } = await renderDataHook(useCertificateList, {
    certificates,
  });

  services.clock.advance(DAY_MS);
  await advanceTimers(MINUTE_MS);

  expect(result.current.certificates[0]).toMatchObject({
    daysLeft: 30,
    status: 'expiring',
  });
});

test('an add waits for the queued delete that frees its slot', async () => {
  const { result, backend } = await renderDataHook(useCertificateList, {
    certificates,
  });

  await act(async () => {
    result.current.deleteCertificates([shop.id]);
    await result.current.addCertificate({ host: 'example.org', port: 443 });
  });

  const writeNames = backend.calls
    .map(call => call.functionName)
    .filter(name => /^(add|delete)/.test(name));
  expect(writeNames).toEqual(['deleteCertificates', 'addCertificate']);
});
