import type { Coordinates } from '../../types/location';
import { roundCoordinates } from './coordinates';

export type CoordinatesError = 'latitudeOutOfRange' | 'longitudeOutOfRange';
export type ParsedCoordinates = { readonly coordinates: Coordinates } | { readonly error: CoordinatesError };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** Degrees, then optional minutes and seconds. */
const ANGLE_PATTERN = new RegExp(String.raw`^([+-]?)\s*${NUMBER}(?:[°\s]+${NUMBER}(?:['\s]+${NUMBER})?)?[°'"\s]*$`);
const HEMISPHERE_PATTERN = /[NSEW]/g;
/** `geo:48.85,2.35?z=12`, or the `@48.85,2.35,12z` and `q=48.85,2.35` parts of a map link. */
const LINK_PATTERN = /(?:^GEO:|@|[?&](?:Q|LL)=)(-?\d+(?:\.\d+)?,-?\d+(?:\.\d+)?)/;
/** Each captures the two angles. A comma can be a decimal mark, so the unambiguous separators come first. */
const PAIR_PATTERNS = [
  /^([^;/]+)[;/]([^;/]+)$/,
  /^(.+?)(?:,\s|\s,)(.+)$/,
  /^(\S+)\s+(\S+)$/,
  /^([^,]+),([^,]+)$/,
  /^([^,]+,\d+),([^,]+,\d+)$/,
];
const MINUTES_PER_DEGREE = 60;

function normalizeText(text: string): string {
  const upperCaseText = text.trim().toUpperCase();
  return (LINK_PATTERN.exec(upperCaseText)?.[1] ?? upperCaseText)
    .replace(/\b(?:LAT(?:ITUDE)?|LNG|LON(?:G(?:ITUDE)?)?)\b[\s:=]*|[()[\]]/g, '')
    .replace(/\b(?:NORTH|SOUTH|EAST|WEST)\b/g, word => word.charAt(0))
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseAngle(text: string): number | null {
  const match = ANGLE_PATTERN.exec(text.replace(/^[\s,;/]+|[\s,;/]+$/g, ''));
  if (match === null) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = match.slice(2).map(part => Number((part ?? '0').replace(',', '.')));
  const hasMinutes = match[3] !== undefined;
  if (minutes >= MINUTES_PER_DEGREE || seconds >= MINUTES_PER_DEGREE || (hasMinutes && !Number.isInteger(degrees))) {
    return null;
  }
  const magnitude = degrees + (minutes + seconds / MINUTES_PER_DEGREE) / MINUTES_PER_DEGREE;
  return match[1] === '-' ? -magnitude : magnitude;
}

function parseSignedPair(text: string): Coordinates | null {
  for (const pattern of PAIR_PATTERNS) {
    const [, latText = '', lonText = ''] = pattern.exec(text) ?? [];
    const lat = parseAngle(latText);
    const lon = parseAngle(lonText);
    if (lat !== null && lon !== null) {
      return { lat, lon };
    }
  }
  return null;
}

/** The letters come either both before or both after their angles, and say which angle is the latitude. */
function parseHemispherePair(text: string, hemispheres: readonly string[]): Coordinates | null {
  const angleTexts = text.split(HEMISPHERE_PATTERN).filter(part => part !== '');
  const readAngle = (positive: string, negative: string): number | null => {
    const index = hemispheres.findIndex(letter => letter === positive || letter === negative);
    const angle = parseAngle(angleTexts[index] ?? '');
    return angle !== null && hemispheres[index] === negative ? -Math.abs(angle) : angle;
  };
  const lat = readAngle('N', 'S');
  const lon = readAngle('E', 'W');
  return hemispheres.length === 2 && angleTexts.length === 2 && lat !== null && lon !== null ? { lat, lon } : null;
}

/** Null if `text` is not a pair of angles. The result has four decimals, which is about 11 m. */
export function parseCoordinates(text: string): ParsedCoordinates | null {
  const normalizedText = normalizeText(text);
  const hemispheres = normalizedText.match(HEMISPHERE_PATTERN);
  const pair = hemispheres ? parseHemispherePair(normalizedText, hemispheres) : parseSignedPair(normalizedText);
  if (pair === null) {
    return null;
  }
  if (Math.abs(pair.lat) > 90) {
    return { error: 'latitudeOutOfRange' };
  }
  return Math.abs(pair.lon) > 180 ? { error: 'longitudeOutOfRange' } : { coordinates: roundCoordinates(pair, 4) };
}
