import { PREMIUM_PRODUCT_ID, type Receipt } from '@pista-b/core/api';
import { Button, Card, Text } from '@pista-b/mobile-app/src/components/ui';
import type { Billing, StorePurchase } from '@pista-b/mobile-app/src/services/world';
import { colors, spacing } from '@pista-b/mobile-app/src/theme';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const SLOW_PAYMENT_MS = 60_000;

/** Set while the sheet is open. It takes how long the payment needs, or null to cancel. */
const useSheet = create<{ pay: ((delayMs: number | null) => void) | null }>(() => ({ pay: null }));

let order: { receipt: Receipt; paidAt: number } | null = null;

function ownedPurchase(): StorePurchase | null {
  if (!order) return null;
  return Date.now() < order.paidAt
    ? { state: 'pending' }
    : { state: 'paid', receipt: order.receipt };
}

/** A store that charges nothing, and whose receipts only the dev server accepts. */
export const testBilling: Billing = {
  price: () => Promise.resolve('$9.990'),
  async buy(accountId) {
    const delayMs = await new Promise<number | null>((pay) => useSheet.setState({ pay }));
    useSheet.setState({ pay: null });
    if (delayMs === null) return null;
    const purchaseToken = `dev-purchase:${accountId}`;
    order = {
      receipt: { platform: 'android', productId: PREMIUM_PRODUCT_ID, purchaseToken },
      paidAt: Date.now() + delayMs,
    };
    return ownedPurchase();
  },
  restore: () => Promise.resolve(ownedPurchase()),
  finish: () => Promise.resolve(),
};

export function StoreSheet() {
  const { pay } = useSheet();
  if (!pay) return null;
  return (
    <View style={styles.scrim}>
      <Card>
        <Text variant="title">Tienda de prueba</Text>
        <Button label="Pagar" onPress={() => pay(0)} />
        <Button
          kind="secondary"
          label="Dejar pendiente un minuto"
          onPress={() => pay(SLOW_PAYMENT_MS)}
        />
        <Button kind="quiet" label="Cancelar" onPress={() => pay(null)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
});
