import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { WEATHER_FAILURE_TEXTS } from '../../constants/weatherFailureTexts';
import { useSettings } from '../../hooks/useSettings';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { ApiKeyState } from '../../hooks/weather/useWeatherStatus';
import { extractOpenWeatherMapKey, hasOpenWeatherMapKeyFormat } from '../../utils/openWeatherMapKey';

interface ApiKeySectionProps {
  keyState: Exclude<ApiKeyState, 'notNeeded'>;
  onOpenAccount: () => void;
}

const KEY_NOTICES = {
  missing: {
    tone: 'warning',
    title: 'Key needed',
    message: 'Weather won’t update until you enter one. A free key works.',
  },
  unchecked: {
    tone: 'info',
    title: 'Key saved',
    message: 'It will be checked the next time a widget updates its weather.',
  },
  accepted: {
    tone: 'success',
    title: 'Key accepted',
    message: 'It is never included when you export a design.',
  },
  refused: {
    tone: 'error',
    title: WEATHER_FAILURE_TEXTS.keyRefused.summary,
    message: WEATHER_FAILURE_TEXTS.keyRefused.advice,
  },
} as const;

export function ApiKeySection({ keyState, onOpenAccount }: ApiKeySectionProps): ReactElement {
  const { settings, updateSettings } = useSettings();
  const [key, setKey] = useState(settings.openWeatherMapKey);
  const [isVisible, setIsVisible] = useState(false);
  const isSaved = key === settings.openWeatherMapKey;
  const hasFormatError = isSaved && key !== '' && keyState !== 'accepted' && !hasOpenWeatherMapKeyFormat(key);

  const handleSave = useStableCallback(() => {
    if (!isSaved) updateSettings({ openWeatherMapKey: key });
  });

  // Saves on unmount, because neither Android's Back nor choosing another provider blurs the field.
  useEffect(() => handleSave, [handleSave]);

  const accountAction = { label: keyState === 'missing' ? 'Get a key' : 'Open my account', onPress: onOpenAccount };

  return (
    <Section title="OpenWeather key">
      <TextField
        label="OpenWeather key"
        isLabelHidden
        placeholder="Paste your key"
        icon="key-outline"
        value={key}
        onChangeText={text => setKey(extractOpenWeatherMapKey(text))}
        onSubmitEditing={handleSave}
        onBlur={handleSave}
        error={hasFormatError ? 'A key has 32 characters: digits and the letters a to f.' : null}
        secureTextEntry={!isVisible}
        isMonospaced
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide key' : 'Show key'}
            size={20}
            color="textHint"
            onPress={() => setIsVisible(!isVisible)}
          />
        }
      />
      {!isSaved && <Button label="Save key" onPress={handleSave} />}
      {isSaved && !(hasFormatError && keyState === 'unchecked') && (
        <Notice
          {...KEY_NOTICES[keyState]}
          actions={keyState === 'missing' || keyState === 'refused' ? [accountAction] : []}
        />
      )}
    </Section>
  );
}
