import { EventEmitter } from 'node:events';
import { requireNativeModule } from 'expo';

import { createBilling } from '../../../src/adapters/billing.js';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createBillingOn(nativeModule) {
  requireNativeModule.mockReturnValue(nativeModule);
  return createBilling();
}

test('purchase resolves the native transaction', async () => {
  const transaction = { platform: 'ios', productId: 'pro', transactionId: '1' };
  const billing = createBillingOn({
    purchase: async () => ({ transactions: [transaction] }),
  });

  expect(await billing.purchase('pro')).toEqual(transaction);
});

test.each(['purchase', 'restore'])(
  '%s rejects with the native reason',
  async methodName => {
    const billing = createBillingOn({
      [methodName]: async () => ({ reason: 'purchaseCancelled' }),
    });

    await expect(billing[methodName]('pro')).rejects.toMatchObject({
      reason: 'purchaseCancelled',
    });
  },
);

test.each([
  'listProducts',
  'purchase',
  'restore',
  'listUnfinishedTransactions',
])('%s turns a native exception into billingUnavailable', async methodName => {
  const billing = createBillingOn({
    [methodName]: () => Promise.reject(new Error('responseCode is 3')),
  });

  await expect(billing[methodName]('pro')).rejects.toMatchObject({
    reason: 'billingUnavailable',
  });
});

test('onUpdate reports updates until it is unsubscribed', () => {
  const nativeModule = new EventEmitter();
  const listener = jest.fn();
  const unsubscribe = createBillingOn(nativeModule).onUpdate(listener);

  nativeModule.emit('onUpdate');
  unsubscribe();
  nativeModule.emit('onUpdate');

  expect(listener).toHaveBeenCalledTimes(1);
});
