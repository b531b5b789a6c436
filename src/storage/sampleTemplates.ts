import agenda from '../assets/samples/agenda.json';
import analogClock from '../assets/samples/analog-clock.json';
import batteryPill from '../assets/samples/battery-pill.json';
import batteryRing from '../assets/samples/battery-ring.json';
import countdown from '../assets/samples/countdown.json';
import dailyGoal from '../assets/samples/daily-goal.json';
import daylight from '../assets/samples/daylight.json';
import dotMatrix from '../assets/samples/dot-matrix.json';
import fiveDays from '../assets/samples/five-days.json';
import glance from '../assets/samples/glance.json';
import headline from '../assets/samples/headline.json';
import lockScreen from '../assets/samples/lock-screen.json';
import mobileData from '../assets/samples/mobile-data.json';
import moonPhase from '../assets/samples/moon-phase.json';
import morning from '../assets/samples/morning.json';
import paperMonth from '../assets/samples/paper-month.json';
import postcard from '../assets/samples/postcard.json';
import terminal from '../assets/samples/terminal.json';
import twoCities from '../assets/samples/two-cities.json';
import unread from '../assets/samples/unread.json';
import weekStrip from '../assets/samples/week-strip.json';
import wordClock from '../assets/samples/word-clock.json';
import worldClock from '../assets/samples/world-clock.json';
import yearDots from '../assets/samples/year-dots.json';
import { templateSchema } from '../engine/template/templateSchema';
import type { Template } from '../types/template';

/** In the order of the picker's chips. */
export const SAMPLE_CATEGORIES: readonly string[] = ['Clock', 'Weather', 'Calendar', 'Battery', 'Phone'];

/** In the picker's order. Narrow templates are in pairs, after the first, which shares its row with Blank. */
const SAMPLE_FILES: readonly { readonly id: string }[] = [
  batteryRing,
  fiveDays,
  daylight,
  dotMatrix,
  postcard,
  paperMonth,
  countdown,
  analogClock,
  wordClock,
  glance,
  morning,
  moonPhase,
  weekStrip,
  yearDots,
  batteryPill,
  dailyGoal,
  worldClock,
  headline,
  twoCities,
  mobileData,
  agenda,
  unread,
  terminal,
  lockScreen,
];

export const SAMPLE_IDS: readonly string[] = SAMPLE_FILES.map(file => file.id);

const parsedSamples = new WeakMap<object, Template>();

/** Parses a sample when it is first requested. Returns null if `id` is not a sample's. */
export function getSampleTemplate(id: string): Template | null {
  const file = SAMPLE_FILES.find(candidate => candidate.id === id);
  if (!file) {
    return null;
  }
  const template = parsedSamples.get(file) ?? templateSchema.parse(file);
  parsedSamples.set(file, template);
  return template;
}
