import type { UnitSystem } from '../../types/settings';
import { roundDecimal } from '../expression/numberFormats';

const KILOMETRES_PER_MILE = 1.609344;

export const TEMPERATURE_UNITS: Readonly<Record<UnitSystem, string>> = { metric: '°C', imperial: '°F' };
export const SPEED_UNITS: Readonly<Record<UnitSystem, string>> = { metric: 'km/h', imperial: 'mph' };

/** Rounds to one decimal. */
export function convertTemperature(temperatureC: number, units: UnitSystem): number {
  return roundDecimal(units === 'imperial' ? (temperatureC * 9) / 5 + 32 : temperatureC, 1);
}

export function convertToCelsius(temperature: number, units: UnitSystem): number {
  return units === 'imperial' ? ((temperature - 32) * 5) / 9 : temperature;
}

/** Rounds to one decimal. */
export function convertSpeed(speedKph: number, units: UnitSystem): number {
  return roundDecimal(units === 'imperial' ? speedKph / KILOMETRES_PER_MILE : speedKph, 1);
}
