// ─── StoreSection ────────────────────────────────────────────────────────────
// Sets the outcome of the fake store's payments, and renews, expires or refunds what this device bought.

import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { FilterPills } from '@/components/ui/FilterPills';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';
import { showErrorToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { spacing } from '@/theme/tokens';
import { formatProductName } from '@/utils/formatPurchase';
import { emitStoreEvent, fakeStoreState, PAYMENT_OUTCOMES, setPaymentOutcome } from '../billing/fakeStore';

const FAKE_STORE_LABEL = 'Use the fake store';
import { FAKE_STORE_STORAGE_KEYS } from '../billing/fakeStoreStorageKeys';
import type { FakeStoreEvent, FakeTransaction } from '../billing/fakeTransactions';

function setStoreBound(isBound: boolean): void {
  localStorage.setItem(FAKE_STORE_STORAGE_KEYS.isUnbound, String(!isBound));
  location.reload();
}

function TransactionRow({ transaction }: { transaction: FakeTransaction }): ReactElement {
  const name = formatProductName(transaction.productId);
  const events: FakeStoreEvent[] = transaction.expiresAt === null ? ['refund'] : ['renew', 'expire', 'refund'];
  return (
    <View style={styles.row}>
      <ThemedText style={styles.name}>{name}</ThemedText>
      {events.map((event) => (
        <Button
          key={event}
          isCompact
          variant="secondary"
          label={capitalize(event)}
          accessibleLabel={`${capitalize(event)} ${name}`}
          onPress={() => void emitStoreEvent(transaction, event).catch(showErrorToast)}
        />
      ))}
    </View>
  );
}

export function StoreSection(): ReactElement {
  const { storeBinding } = useServices();
  const { outcome, account } = useStore(fakeStoreState);
  return (
    <>
      <SectionHeader title="Store" />
      <FilterPills
        values={PAYMENT_OUTCOMES}
        selectedValue={outcome}
        getLabel={(value) => `${capitalize(value)} payments`}
        onSelect={setPaymentOutcome}
      />
      {Object.values(account.transactions)
        .filter(({ refundedAt }) => refundedAt === null)
        .map((transaction) => (
          <TransactionRow key={transaction.purchaseKey} transaction={transaction} />
        ))}
      {Platform.OS === 'web' && (
        <ListRow
          title={FAKE_STORE_LABEL}
          trailing={
            <Switch aria-label={FAKE_STORE_LABEL} value={storeBinding !== null} onValueChange={setStoreBound} />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  name: { flex: 1 },
});
