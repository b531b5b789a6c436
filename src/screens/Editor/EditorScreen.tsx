import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/theme';
import { useEditorSession } from '../../hooks/editor/useEditorSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootStackParamList } from '../../types/navigation';
import { TemplateCheckProvider } from './check/TemplateCheckProvider';
import { EditorBody } from './EditorBody';
import { EditorHeader } from './EditorHeader';
import { EditorPreviewProvider } from './EditorPreviewProvider';
import { SaveProvider } from './SaveProvider';

type EditorContentProps = RootStackParamList['Editor'];

export function EditorScreen({
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'Editor'>): ReactElement {
  return (
    <Screen>
      <EditorContent key={`${params.hostId}/${params.templateId}`} {...params} />
    </Screen>
  );
}

function EditorContent({ templateId, hostId, shouldResumeDraft = false }: EditorContentProps): ReactElement {
  const navigation = useAppNavigation();
  const { state, recovery } = useEditorSession({ templateId, hostId: hostId ?? null }, shouldResumeDraft);

  if (state.status !== 'open') {
    return (
      <>
        <ScreenHeader title="" />
        {state.status === 'loading' ? (
          <LoadingState />
        ) : (
          <View style={styles.failure}>
            <EmptyState
              icon="file-question-outline"
              title="This design can’t be opened"
              message={state.status === 'failed' ? state.message : 'It was deleted, or its file is damaged.'}
            >
              <Button label="Choose another design" onPress={() => navigation.replace('TemplatePicker', { hostId })} />
            </EmptyState>
          </View>
        )}
      </>
    );
  }

  return (
    <SaveProvider>
      <EditorHeader widgetSize={state.widgetSize} />
      <EditorPreviewProvider widgetSize={state.widgetSize}>
        <TemplateCheckProvider>
          <EditorBody />
        </TemplateCheckProvider>
      </EditorPreviewProvider>
      {recovery && (
        <ConfirmSheet
          title="Pick up where you left off?"
          message="You changed this design last time but didn’t save it."
          choices={[
            { label: 'Restore my changes', onPress: recovery.restoreDraft },
            { label: 'Discard them', variant: 'destructive', onPress: recovery.discardDraft },
          ]}
          cancelLabel="Go back"
          onClose={navigation.goBack}
        />
      )}
    </SaveProvider>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.gutter },
});
