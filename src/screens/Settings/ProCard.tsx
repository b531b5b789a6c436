import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { PURCHASE_TEXTS } from '../../constants/purchaseTexts';
import { COLORS } from '../../constants/theme';
import { useIsPaymentPending } from '../../hooks/billing/useIsPaymentPending';
import { usePaidGate } from '../../hooks/billing/usePaidGate';

export function ProCard(): ReactElement {
  const { isPaid, showPaywall } = usePaidGate();
  const isPaymentPending = useIsPaymentPending();

  return (
    <Card style={styles.card}>
      {isPaid ? (
        <ListRow
          icon="star-four-points"
          title="Inlay Pro"
          subtitle="Yours for good"
          trailing={<Chip icon="check" iconColor="accent" label="Active" />}
        />
      ) : (
        <ListRow
          icon={isPaymentPending ? 'clock-outline' : 'star-four-points'}
          title="Inlay Pro"
          subtitle={isPaymentPending ? PURCHASE_TEXTS.pending.title : 'Tap actions, themes and no ads'}
          onPress={showPaywall}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: COLORS.paid },
});
