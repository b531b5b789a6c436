import type { Readings } from '../types/snapshot';

export const EMPTY_READINGS: Readings = {
  battery: null,
  system: null,
  network: null,
  traffic: null,
  calendar: null,
  calls: null,
  messages: null,
  mail: null,
  automation: null,
  palette: null,
  weather: null,
};
