import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useOpenThemes } from '../../hooks/themes/useOpenThemes';
import type { TemplateSource } from '../../types/template';

interface PickerEmptyStateProps {
  source: TemplateSource;
  query: string;
  onShowSamples: () => void;
}

export function PickerEmptyState({ source, query, onShowSamples }: PickerEmptyStateProps): ReactElement {
  const openThemes = useOpenThemes();

  if (query !== '')
    return (
      <EmptyState
        icon="magnify"
        title="No designs found"
        message={`Nothing matches “${query}”. Try a word such as clock or weather.`}
      />
    );
  if (source === 'theme') {
    return (
      <EmptyState
        icon="palette-outline"
        title="No themes yet"
        message="A theme is a set of designs, fonts and icons that someone has packaged for Inlay."
      >
        <Button label="Install a theme" variant="secondary" onPress={openThemes} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="shape-outline"
      title="Your designs appear here"
      message="Change a sample or start from Blank, then save it."
    >
      <Button label="Browse samples" variant="secondary" onPress={onShowSamples} />
    </EmptyState>
  );
}
