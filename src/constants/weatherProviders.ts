import type { WeatherProviderId } from '../types/weather';

export const WEATHER_PROVIDER_NAMES: Readonly<Record<WeatherProviderId, string>> = {
  metno: 'MET Norway (yr.no)',
  owm: 'OpenWeather',
};

export const OPEN_WEATHER_MAP_KEYS_URL = 'https://home.openweathermap.org/api_keys';

/** The titles are the attributions that the providers' terms require. */
export const WEATHER_CREDITS = [
  { title: 'Data from MET Norway', detail: 'Summarised by day on this phone', url: 'https://api.met.no/' },
  {
    title: 'Creative Commons BY 4.0',
    detail: 'The licence of MET Norway’s data',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  { title: 'Weather data provided by OpenWeather', detail: 'openweathermap.org', url: 'https://openweathermap.org/' },
] as const;
