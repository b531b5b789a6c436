import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PURCHASE_TEXTS, type PurchaseProblem } from '../constants/purchaseTexts';
import { SPACING } from '../constants/theme';
import { useIsPaymentPending } from '../hooks/billing/useIsPaymentPending';
import { usePaidGate } from '../hooks/billing/usePaidGate';
import { usePrice } from '../hooks/billing/usePrice';
import { usePurchase, type PurchaseResult } from '../hooks/billing/usePurchase';
import { Button } from './Button';
import { Notice } from './Notice';
import { PaywallPitch } from './paywall/PaywallPitch';
import { Sheet } from './Sheet';

interface PaywallSheetProps {
  /** Called when the user becomes a paid user, by any route. Must keep its identity between renders. */
  onUnlocked: () => void;
  onClose: () => void;
}

export function PaywallSheet({ onUnlocked, onClose }: PaywallSheetProps): ReactElement {
  const { isPaid } = usePaidGate();
  const isPaymentPending = useIsPaymentPending();
  const { price, isLoading, reloadPrice } = usePrice();
  const { runningCommand, runCommand } = usePurchase();
  const [result, setResult] = useState<PurchaseResult | null>(null);

  useEffect(() => {
    if (isPaid) onUnlocked();
  }, [isPaid, onUnlocked]);

  function getProblem(): PurchaseProblem | null {
    if (isPaymentPending) return 'pending';
    if (result !== null && result !== 'paid' && result !== 'cancelled') return result;
    return price === null && !isLoading ? 'unreachable' : null;
  }

  function getPurchaseLabel(): string {
    if (isLoading) return 'Getting the price…';
    return price === null ? 'Try again' : `Unlock for ${price}`;
  }

  const handlePurchase = async (): Promise<void> => {
    setResult(null);
    if (price === null) reloadPrice();
    else setResult(await runCommand('purchase'));
  };

  const handleRestore = async (): Promise<void> => setResult(await runCommand('restore'));

  const problem = getProblem();

  return (
    <Sheet onClose={onClose}>
      <PaywallPitch hasCollage={problem === null} />
      {problem && <Notice {...PURCHASE_TEXTS[problem]} />}
      <View style={styles.buttons}>
        {problem === 'pending' ? (
          <Button label="OK" onPress={onClose} />
        ) : (
          <Button
            label={getPurchaseLabel()}
            isBusy={isLoading || runningCommand === 'purchase'}
            isDisabled={runningCommand === 'restore'}
            onPress={handlePurchase}
          />
        )}
        <Button
          label="Restore purchase"
          variant="neutral"
          isBusy={runningCommand === 'restore'}
          isDisabled={runningCommand === 'purchase'}
          onPress={handleRestore}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.gap },
});
