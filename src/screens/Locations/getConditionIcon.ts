import type { IconName } from '../../components/Icon';

/** By ascending OpenWeatherMap condition id: each entry covers the ids up to and including `lastCode`. */
const CONDITION_ICONS: readonly { lastCode: number; day: IconName; night?: IconName }[] = [
  { lastCode: 299, day: 'weather-lightning-rainy' },
  { lastCode: 501, day: 'weather-rainy' },
  { lastCode: 599, day: 'weather-pouring' },
  { lastCode: 610, day: 'weather-snowy' },
  { lastCode: 619, day: 'weather-snowy-rainy' },
  { lastCode: 699, day: 'weather-snowy' },
  { lastCode: 799, day: 'weather-fog' },
  { lastCode: 800, day: 'weather-sunny', night: 'weather-night' },
  { lastCode: 802, day: 'weather-partly-cloudy', night: 'weather-night-partly-cloudy' },
];

export function getConditionIcon(code: number, isDay: boolean): IconName {
  const icons = CONDITION_ICONS.find(entry => code <= entry.lastCode);
  return (isDay ? undefined : icons?.night) ?? icons?.day ?? 'weather-cloudy';
}
