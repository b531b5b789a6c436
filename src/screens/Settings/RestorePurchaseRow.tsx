import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { PURCHASE_TEXTS, type PurchaseProblem } from '../../constants/purchaseTexts';
import { usePurchase } from '../../hooks/billing/usePurchase';
import { useToast } from '../../hooks/useToast';

export function RestorePurchaseRow(): ReactElement {
  const { runningCommand, runCommand } = usePurchase();
  const showToast = useToast();
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  const handlePress = async (): Promise<void> => {
    const result = await runCommand('restore');
    if (result === 'paid') showToast('Inlay Pro is restored.');
    else if (result !== 'cancelled') setProblem(result);
  };

  return (
    <>
      <ListRow
        icon="restore"
        title="Restore purchase"
        subtitle={runningCommand ? 'Asking Google Play…' : 'If you’ve bought Inlay Pro before'}
        trailing={null}
        isDisabled={runningCommand !== null}
        onPress={handlePress}
      />
      {problem && (
        <ConfirmSheet
          title={PURCHASE_TEXTS[problem].title}
          message={PURCHASE_TEXTS[problem].message}
          cancelLabel="OK"
          onClose={() => setProblem(null)}
        />
      )}
    </>
  );
}
