export const CURRENT_LOCATION_NAME = 'Current location';

export const POSITION_FAILURE_TEXTS = {
  off: {
    summary: 'Location off',
    advice: 'Allow Inlay to use your location, and check that Location is switched on. Saved places work without it.',
  },
  timeout: {
    summary: 'Couldn’t find you',
    advice: 'Your phone gave no position in time. Try again with Wi-Fi or mobile data on.',
  },
} as const;

export const COORDINATES_ERROR_TEXTS = {
  latitudeOutOfRange: 'Latitude comes first, and is between −90 and 90.',
  longitudeOutOfRange: 'Longitude is between −180 and 180.',
} as const;
