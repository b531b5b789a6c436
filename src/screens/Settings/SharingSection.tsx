import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ImportSheet } from '../../components/transfer/ImportSheet';
import { RefusalSheet } from '../../components/transfer/RefusalSheet';
import { COLORS } from '../../constants/theme';
import { usePaidGate } from '../../hooks/billing/usePaidGate';
import { useOpenThemes } from '../../hooks/themes/useOpenThemes';
import { useFileExport } from '../../hooks/transfer/useFileExport';
import { useFileImport } from '../../hooks/transfer/useFileImport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoredData } from '../../hooks/useStoredData';
import { useToast } from '../../hooks/useToast';
import { ExportSheet } from './ExportSheet';

export function SharingSection(): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const openThemes = useOpenThemes();
  const { isPaid, runIfPaid } = usePaidGate();
  const themeCount = useStoredData('themePackages').length;
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  const fileExport = useFileExport();
  const fileImport = useFileImport('template', ({ id, name }) =>
    showToast(`Imported “${name}”`, {
      label: 'View',
      onPress: () => navigation.navigate('TemplatePicker', { source: 'user', firstTemplateId: id }),
    }),
  );
  const busyIndicator = <ActivityIndicator accessibilityLabel="Working" color={COLORS.accent} />;

  return (
    <Section title={isPaid ? 'Sharing' : 'Sharing · Pro'}>
      <Card>
        <ListRow
          icon="tray-arrow-down"
          title="Import a design"
          subtitle="From a file"
          trailing={fileImport.isBusy ? busyIndicator : undefined}
          onPress={fileImport.chooseFile}
        />
        <ListRow
          icon="tray-arrow-up"
          title="Export a design"
          subtitle="To share or keep as a backup"
          trailing={fileExport.isBusy ? busyIndicator : undefined}
          isDisabled={fileExport.isBusy}
          onPress={() => runIfPaid(() => setIsExportSheetOpen(true))}
        />
        <ListRow
          icon="palette-outline"
          title="Theme packages"
          subtitle={themeCount === 0 ? 'None installed' : `${themeCount} installed`}
          onPress={openThemes}
        />
      </Card>
      <ImportSheet fileImport={fileImport} />
      {isExportSheetOpen && (
        <ExportSheet onSelect={fileExport.saveTemplate} onClose={() => setIsExportSheetOpen(false)} />
      )}
      {fileExport.refusal && <RefusalSheet refusal={fileExport.refusal} onClose={fileExport.dismissRefusal} />}
    </Section>
  );
}
