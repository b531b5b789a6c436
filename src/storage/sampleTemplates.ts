import analogClock from '../assets/samples/analog-clock.json';
import batteryRing from '../assets/samples/battery-ring.json';
import countdown from '../assets/samples/countdown.json';
import glance from '../assets/samples/glance.json';
import paperMonth from '../assets/samples/paper-month.json';
import { templateSchema } from '../engine/template/templateSchema';
import type { Template } from '../types/template';

/** In the picker's order. */
const SAMPLE_FILES: readonly { readonly id: string }[] = [glance, batteryRing, analogClock, paperMonth, countdown];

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
