// ─── formatPurchase ──────────────────────────────────────────────────────────
// Formats products, purchases and balances for display.

import { t } from 'i18next';
import { HOUR_SEC, PRODUCTS, type ProductId } from '@domain/billing/products';
import type { Purchase } from '@domain/billing/purchase';
import { formatDate } from './formatDate';
import { formatMemberName, type MembersById } from './formatNames';

const MINUTE_SEC = 60;

export function formatProductName(productId: ProductId, quantity: number = 1): string {
  const product = PRODUCTS[productId];
  switch (product.benefit) {
    case 'plus':
      return t(`billing.products.plus.${product.period}`);
    case 'storage':
      return t('billing.products.storage');
    case 'aiCredits':
      return t('billing.products.aiCredits', { amount: product.amount * quantity });
    case 'transcriptionSeconds':
      return t('billing.products.transcriptionHours', { amount: (product.amount * quantity) / HOUR_SEC });
  }
}

export function formatTranscriptionTime(totalSeconds: number): string {
  if (totalSeconds > 0 && totalSeconds < MINUTE_SEC) return t('billing.time.seconds', { seconds: totalSeconds });
  const hours = Math.floor(totalSeconds / HOUR_SEC);
  const minutes = Math.floor((totalSeconds % HOUR_SEC) / MINUTE_SEC);
  if (minutes === 0) return t('billing.time.hours', { hours });
  return hours === 0 ? t('billing.time.minutes', { minutes }) : t('billing.time.hoursAndMinutes', { hours, minutes });
}

export function formatPayer({ store, userId }: Purchase, membersById: MembersById): string {
  if (store === 'operator') return t('billing.granted');
  const name = userId === null ? t('workspaces.deletedUser') : formatMemberName(membersById.get(userId));
  return t('billing.paidBy', { name });
}

/** Null for a pack that was not refunded. */
export function formatPurchaseStatus({ refundedAt, expiresAt, willRenew }: Purchase, time: number): string | null {
  if (refundedAt !== null) return t('billing.statuses.refunded', { date: formatDate(refundedAt) });
  if (expiresAt === null) return null;
  const activeStatus = willRenew ? 'renews' : 'ends';
  return t(`billing.statuses.${expiresAt > time ? activeStatus : 'ended'}`, { date: formatDate(expiresAt) });
}
