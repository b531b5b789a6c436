import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { applyPreviewState } from '../../../engine/check/previewState';
import type { SnippetKind } from '../../../engine/expression/editor/insertSnippet';
import type { Scope } from '../../../engine/expression/scope';
import type { FieldType } from '../../../engine/expression/types';
import { ALL_SOURCE_DEPENDENCIES } from '../../../engine/variables/catalog';
import { usePreviewState } from '../../../hooks/editor/usePreviewState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useLiveSnapshot } from '../../../hooks/useLiveSnapshot';
import { useStoredData } from '../../../hooks/useStoredData';
import type { WidgetSize } from '../../../types/geometry';
import { BrowserList } from './BrowserList';

interface VariableBrowserProps {
  /** The template variables and series indices that the field can read. */
  scope: Scope;
  /** The type of the field that receives the value. */
  fieldType?: FieldType;
  widgetSize: WidgetSize;
  onInsert: (text: string, kind: SnippetKind) => void;
  onClose: () => void;
}

/** A full-screen overlay that lists every value with its current result. It reads stored weather and fetches none. */
export function VariableBrowser({
  scope,
  fieldType = 'text',
  widgetSize,
  onInsert,
  onClose,
}: VariableBrowserProps): ReactElement {
  const navigation = useAppNavigation();
  const { locations } = useStoredData('locations');
  const dependencies = useMemo(
    () => ({ ...ALL_SOURCE_DEPENDENCIES, weatherLocationReferences: new Set(locations.map(location => location.id)) }),
    [locations],
  );
  const liveSnapshot = useLiveSnapshot(dependencies);
  const previewState = usePreviewState();
  const snapshot = useMemo(
    () => liveSnapshot && applyPreviewState(liveSnapshot, previewState),
    [liveSnapshot, previewState],
  );

  useHardwareBack(onClose);
  // A chip can open a settings screen, which the overlay would cover.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen>
        <ScreenHeader title="Insert a value" onBack={onClose} />
        {snapshot === null ? (
          <LoadingState />
        ) : (
          <BrowserList
            snapshot={snapshot}
            scope={scope}
            fieldType={fieldType}
            widgetSize={widgetSize}
            onInsert={onInsert}
          />
        )}
      </Screen>
    </View>
  );
}
