import type { WeatherFailureCause } from '../types/weatherRequest';

export interface WeatherFailureText {
  readonly summary: string;
  readonly advice: string;
}

export const WEATHER_FAILURE_TEXTS: Readonly<Record<WeatherFailureCause, WeatherFailureText>> = {
  unreachable: { summary: 'No connection', advice: 'The weather will update when you are back online.' },
  timeout: { summary: 'No answer', advice: 'The weather service took too long. Inlay will try again soon.' },
  missingKey: { summary: 'Key needed', advice: 'Enter your OpenWeather key, or switch to MET Norway.' },
  keyRefused: {
    summary: 'Key refused',
    advice: 'Check the key in your OpenWeather account. A new key can take up to two hours to start working.',
  },
  forbidden: {
    summary: 'Request refused',
    advice: 'The weather service is refusing requests. Inlay will try again later, or you can switch provider.',
  },
  rateLimited: {
    summary: 'Too many requests',
    advice: 'The weather service asked for a pause. Inlay will try again later.',
  },
  serverError: {
    summary: 'Service unavailable',
    advice: 'The weather service has a fault. Inlay will try again soon.',
  },
  invalidResponse: {
    summary: 'No forecast received',
    advice: 'If this Wi-Fi network has a sign-in page, sign in. Inlay will try again soon.',
  },
};
