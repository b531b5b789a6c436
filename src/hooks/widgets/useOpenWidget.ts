import { useCallback } from 'react';
import type { WidgetInstance } from '../../types/widgetInstance';
import { useAppNavigation } from '../useAppNavigation';

/** Opens the Editor or the Template picker for a widget; for a locked widget, its unlock prompt instead. */
export function useOpenWidget(): (instance: WidgetInstance, screen: 'Editor' | 'TemplatePicker') => void {
  const navigation = useAppNavigation();

  return useCallback(
    ({ hostId, templateId, locked }, screen) => {
      if (locked) navigation.popTo('WidgetList', { hostId });
      else if (screen === 'Editor') navigation.navigate('Editor', { hostId, templateId });
      else navigation.navigate('TemplatePicker', { hostId });
    },
    [navigation],
  );
}
