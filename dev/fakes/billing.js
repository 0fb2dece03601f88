import { v4 as createUuid } from 'uuid';

import { BillingError } from '../../src/domain/errors/BillingError.js';

const STORE_ACCOUNT_KEY = 'dev.storeAccount';

const PRODUCT_LISTINGS = [
  { productId: 'slots_5', displayPrice: '$1.99' },
  { productId: 'slots_20', displayPrice: '$4.99' },
  { productId: 'slots_100', displayPrice: '$14.99' },
  { productId: 'slots_500', displayPrice: '$39.99' },
  { productId: 'pro', displayPrice: '$9.99' },
];

/**
 * A store that charges nothing. Its account is kept in storage, so owned
 * products persist across reloads. An order is pending, then paid, then finished.
 */
export function createFakeBilling(storage) {
  const listeners = new Set();
  let scenario = 'available';

  async function readOrders() {
    return JSON.parse(await storage.getItem(STORE_ACCOUNT_KEY)) ?? [];
  }

  function writeOrders(orders) {
    return storage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(orders));
  }

  async function addOrder(productId, state) {
    const transactionId = `dev-${createUuid()}`;
    const transaction = { platform: 'android', productId, transactionId };
    await writeOrders([...(await readOrders()), { transaction, state }]);
    return transaction;
  }

  async function setOrderState(isMatch, state) {
    const orders = await readOrders();
    await writeOrders(
      orders.map(order => (isMatch(order) ? { ...order, state } : order)),
    );
  }

  async function listTransactions(states) {
    const orders = await readOrders();
    return orders
      .filter(order => states.includes(order.state))
      .map(order => order.transaction);
  }

  function assertAvailable() {
    if (scenario === 'unavailable') {
      throw new BillingError('billingUnavailable');
    }
  }

  function assertConfirmed() {
    if (scenario === 'cancelled') {
      throw new BillingError('purchaseCancelled');
    }
  }

  return {
    async listProducts() {
      assertAvailable();
      return PRODUCT_LISTINGS;
    },

    async purchase(productId) {
      assertAvailable();
      assertConfirmed();
      const existingOrder = (await readOrders()).find(
        order => order.transaction.productId === productId,
      );
      if (existingOrder) {
        throw new BillingError(
          existingOrder.state === 'pending'
            ? 'purchasePending'
            : 'alreadyOwned',
        );
      }
      if (scenario === 'alreadyOwned') {
        await addOrder(productId, 'finished');
        throw new BillingError('alreadyOwned');
      }
      if (scenario === 'pending') {
        await addOrder(productId, 'pending');
        throw new BillingError('purchasePending');
      }
      return addOrder(productId, 'paid');
    },

    async restore() {
      assertAvailable();
      assertConfirmed();
      return listTransactions(['paid', 'finished']);
    },

    async listUnfinishedTransactions() {
      assertAvailable();
      return listTransactions(['paid']);
    },

    finishTransaction: transactionId =>
      setOrderState(
        order => order.transaction.transactionId === transactionId,
        'finished',
      ),

    onUpdate(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** nextScenario is available, cancelled, pending, alreadyOwned or unavailable. */
    setScenario(nextScenario) {
      scenario = nextScenario;
    },

    async approvePendingOrders() {
      await setOrderState(order => order.state === 'pending', 'paid');
      listeners.forEach(listener => listener());
    },

    addOrder,
  };
}
