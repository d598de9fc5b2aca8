// ─── fakeStore ───────────────────────────────────────────────────────────────
// A stand-in for a device's app store. Its account is kept on the device, and persists across restarts and sign-outs.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { isActiveSubscription } from '@domain/billing/computeEntitlements';
import type { ProductId } from '@domain/billing/products';
import type { Receipt } from '@domain/billing/receipt';
import { DomainError } from '@domain/common/errors';
import type { StoreBinding } from '@/services/billing/storeBinding';
import { DEMO_PROJECT_ID, getServiceUrl, type StackAddress } from '../stackAddresses';
import { FAKE_STORE_STORAGE_KEYS } from './fakeStoreStorageKeys';
import {
  applyStoreEvent,
  createFakeTransaction,
  encodeFakeReceipt,
  FAKE_STORE_NAME,
  type FakeStoreEvent,
  type FakeTransaction,
} from './fakeTransactions';

const PRICES_USD: Record<ProductId, number> = {
  plus_monthly: 11.99,
  plus_yearly: 119.99,
  storage_100gb_monthly: 2.99,
  ai_credits_50: 4.99,
  ai_credits_200: 14.99,
  transcription_hours_5: 5.99,
  transcription_hours_20: 19.99,
};

/** `interrupt` records the payment and never resolves, as when the app is closed while the payment sheet is open. */
export const PAYMENT_OUTCOMES = ['succeed', 'cancel', 'fail', 'interrupt'] as const;

export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];

interface FakeAccount {
  /** By `purchaseKey`. */
  transactions: Record<string, FakeTransaction>;
  unfinishedReceipts: Receipt[];
}

export const fakeStoreState = createStore<{ outcome: PaymentOutcome; account: FakeAccount; notificationUrl: string }>(
  () => ({
    outcome: 'succeed',
    account: { transactions: {}, unfinishedReceipts: [] },
    notificationUrl: '',
  }),
);

async function loadAccount(): Promise<FakeAccount> {
  const text = await AsyncStorage.getItem(FAKE_STORE_STORAGE_KEYS.account);
  if (text !== null && fakeStoreState.getState().account === fakeStoreState.getInitialState().account)
    fakeStoreState.setState({ account: JSON.parse(text) as FakeAccount });
  return fakeStoreState.getState().account;
}

async function updateAccount(getChanges: (account: FakeAccount) => Partial<FakeAccount>): Promise<void> {
  await loadAccount();
  fakeStoreState.setState(({ account }) => ({ account: { ...account, ...getChanges(account) } }));
  await AsyncStorage.setItem(FAKE_STORE_STORAGE_KEYS.account, JSON.stringify(fakeStoreState.getState().account));
}

function saveTransaction(transaction: FakeTransaction): Promise<void> {
  return updateAccount(({ transactions }) => ({
    transactions: { ...transactions, [transaction.purchaseKey]: transaction },
  }));
}

export function setPaymentOutcome(outcome: PaymentOutcome): void {
  fakeStoreState.setState({ outcome });
}

/** Changes a transaction, and notifies the functions as a store's server would. */
export async function emitStoreEvent(transaction: FakeTransaction, event: FakeStoreEvent): Promise<void> {
  const changedTransaction = applyStoreEvent(transaction, event);
  await saveTransaction(changedTransaction);
  // A plain-text body needs no CORS preflight, which an endpoint for servers does not handle.
  await fetch(fakeStoreState.getState().notificationUrl, {
    method: 'POST',
    mode: 'no-cors',
    body: encodeFakeReceipt(changedTransaction).token,
  });
}

/** Null in a browser that requests the production behaviour, which has no store. */
export function createFakeStoreBinding(address: StackAddress): StoreBinding | null {
  if (Platform.OS === 'web' && localStorage.getItem(FAKE_STORE_STORAGE_KEYS.isUnbound) === 'true') return null;
  fakeStoreState.setState({
    notificationUrl: `${getServiceUrl(address, 'functions')}/${DEMO_PROJECT_ID}/us-central1/receiveAppStoreNotification`,
  });
  return {
    store: FAKE_STORE_NAME,
    fetchProducts: (productIds) => {
      const priceFormat = new Intl.NumberFormat(undefined, { style: 'currency', currency: 'USD' });
      return Promise.resolve(
        productIds.map((productId) => ({ productId, localizedPrice: priceFormat.format(PRICES_USD[productId]) })),
      );
    },
    requestPayment: async (productId, accountToken) => {
      const { outcome } = fakeStoreState.getState();
      if (outcome === 'cancel') return null;
      if (outcome === 'fail') throw new DomainError('payment-declined');
      const transaction = createFakeTransaction(productId, accountToken);
      const receipt = encodeFakeReceipt(transaction);
      await saveTransaction(transaction);
      await updateAccount(({ unfinishedReceipts }) => ({ unfinishedReceipts: [...unfinishedReceipts, receipt] }));
      return outcome === 'interrupt' ? new Promise<never>(() => undefined) : receipt;
    },
    listUnfinishedReceipts: async () => (await loadAccount()).unfinishedReceipts,
    listSubscriptionReceipts: async () =>
      Object.values((await loadAccount()).transactions)
        .filter((transaction) => transaction.refundedAt === null && isActiveSubscription(transaction, Date.now()))
        .map(encodeFakeReceipt),
    finishTransaction: ({ token }) =>
      updateAccount(({ unfinishedReceipts }) => ({
        unfinishedReceipts: unfinishedReceipts.filter((receipt) => receipt.token !== token),
      })),
  };
}
