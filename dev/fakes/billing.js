import { v4 as createUuid } from 'uuid';

import { BillingError } from '../../src/domain/errors/BillingError.js';

const STORE_ACCOUNT_KEY = 'dev.storeAccount';

const LISTED_STATES = ['pending', 'paid', 'finished'];
const UNPAID_STATES = ['pending', 'requested'];

const PRODUCT_LISTINGS = [
  { productId: 'slots_5', displayPrice: '$1.99' },
  { productId: 'slots_20', displayPrice: '$4.99' },
  { productId: 'slots_100', displayPrice: '$14.99' },
  { productId: 'slots_500', displayPrice: '$39.99' },
  { productId: 'pro', displayPrice: '$9.99' },
];

/** The dev backend keeps no orders, so the id tells it that one is pending. */
function toTransaction({ transaction, state }) {
  const isPending = state === 'pending';
  const transactionId = isPending
    ? transaction.transactionId.replace('dev-', 'dev-pending-')
    : transaction.transactionId;
  return { ...transaction, transactionId, isPending };
}

/**
 * A store that charges nothing. Its account is kept in storage, so owned
 * products persist across reloads. An order is pending, then paid, then finished,
 * as on Google Play. One that is requested is not listed, as on the App Store.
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
    const otherOrders = (await readOrders()).filter(
      order => order.transaction.productId !== productId,
    );
    await writeOrders([...otherOrders, { transaction, state }]);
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
      .map(toTransaction);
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
      const transactions = await listTransactions(LISTED_STATES);
      if (
        transactions.some(transaction => transaction.productId === productId)
      ) {
        throw new BillingError('alreadyOwned');
      }
      if (scenario === 'alreadyOwned') {
        await addOrder(productId, 'finished');
        throw new BillingError('alreadyOwned');
      }
      if (UNPAID_STATES.includes(scenario)) {
        await addOrder(productId, scenario);
        throw new BillingError('purchasePending');
      }
      return addOrder(productId, 'paid');
    },

    async restore() {
      assertAvailable();
      assertConfirmed();
      return listTransactions(LISTED_STATES);
    },

    async listUnfinishedTransactions() {
      assertAvailable();
      return listTransactions(['pending', 'paid']);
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

    /** nextScenario is available, cancelled, pending, requested, alreadyOwned or unavailable. */
    setScenario(nextScenario) {
      scenario = nextScenario;
    },

    async approvePendingOrders() {
      await setOrderState(order => UNPAID_STATES.includes(order.state), 'paid');
      listeners.forEach(listener => listener());
    },

    addOrder,
  };
}
