import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AdBanner } from '../../components/AdBanner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { usePaidGate } from '../../hooks/billing/usePaidGate';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useOpenWidget } from '../../hooks/widgets/useOpenWidget';
import { usePlacedWidgets, type AssignedWidget } from '../../hooks/widgets/usePlacedWidgets';
import type { RootStackParamList } from '../../types/navigation';
import { Welcome } from './Welcome';
import { WidgetCard } from './WidgetCard';
import { WidgetListHeading } from './WidgetListHeading';
import { WidgetListNotices } from './WidgetListNotices';
import { WidgetListToolbar } from './WidgetListToolbar';

type WidgetListScreenProps = NativeStackScreenProps<RootStackParamList, 'WidgetList'>;

export function WidgetListScreen({ navigation, route }: WidgetListScreenProps): ReactElement {
  const { assignedWidgets, unassignedWidgets, setLocked } = usePlacedWidgets();
  const { isPaid, runIfPaid } = usePaidGate();
  const openWidget = useOpenWidget();
  const paddingBottom = useBottomPadding({ hasToolbar: true });
  const [menuWidget, setMenuWidget] = useState<AssignedWidget | null>(null);
  const lockedWidget = assignedWidgets.find(({ instance }) => instance.hostId === route.params?.hostId);
  const widgetCount = assignedWidgets.length + (unassignedWidgets?.length ?? 0);

  const handleWidgetPress = useCallback(({ instance }: AssignedWidget) => openWidget(instance, 'Editor'), [openWidget]);
  const closeUnlockPrompt = (): void => navigation.setParams({ hostId: undefined });
  const handleUnlock = async (widget: AssignedWidget): Promise<void> => {
    closeUnlockPrompt();
    const unlockedInstance = await setLocked(widget.instance, false);
    if (unlockedInstance) openWidget(unlockedInstance, 'Editor');
  };

  return (
    <Screen>
      <FlatList
        data={assignedWidgets}
        keyExtractor={({ instance }) => instance.id}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <WidgetCard
              widget={item}
              backdropName={index % 2 === 0 ? 'forest' : 'dusk'}
              onPress={handleWidgetPress}
              onMenuPress={setMenuWidget}
            />
          </View>
        )}
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          <View style={styles.header}>
            {widgetCount > 0 && <WidgetListHeading widgetCount={widgetCount} />}
            <WidgetListNotices unassignedWidgets={unassignedWidgets ?? []} />
            {widgetCount === 0 && unassignedWidgets && (
              <Welcome onBrowse={() => navigation.navigate('TemplatePicker')} />
            )}
          </View>
        }
        ListFooterComponent={widgetCount > 0 ? <AdBanner placement="inline" /> : null}
      />
      <WidgetListToolbar />
      {menuWidget && (
        <MenuSheet
          title={menuWidget.template.name}
          onClose={() => setMenuWidget(null)}
          items={[
            { label: 'Edit', icon: 'pencil-outline', onPress: () => handleWidgetPress(menuWidget) },
            !menuWidget.instance.locked && {
              label: 'Change design',
              icon: 'swap-horizontal',
              onPress: () => openWidget(menuWidget.instance, 'TemplatePicker'),
            },
            menuWidget.instance.locked
              ? { label: 'Unlock', icon: 'lock-open-outline', onPress: () => setLocked(menuWidget.instance, false) }
              : {
                  label: 'Lock',
                  description: 'A tap no longer opens the editor',
                  icon: 'lock-outline',
                  onPress: () => runIfPaid(() => setLocked(menuWidget.instance, true)),
                },
            { label: 'Widget status', icon: 'heart-pulse', onPress: () => navigation.navigate('WidgetStatus') },
          ]}
        />
      )}
      {lockedWidget && (
        <ConfirmSheet
          title="This widget is locked"
          message={`Unlock “${lockedWidget.template.name}” to change it. Tapping it on your home screen will then open the editor again.${isPaid ? '' : ' Locking it again needs Inlay Pro.'}`}
          choices={[{ label: 'Unlock and edit', onPress: () => handleUnlock(lockedWidget) }]}
          cancelLabel="Keep locked"
          onClose={closeUnlockPrompt}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.cardPadding, paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.cardPadding },
  item: { paddingTop: SPACING.cardPadding },
});
