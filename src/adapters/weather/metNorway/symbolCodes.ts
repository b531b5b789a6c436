/** MET Norway's symbols as OpenWeatherMap condition ids. OpenWeatherMap has no id for thunder with sleet or snow. */
const CONDITION_CODES = new Map(
  Object.entries({
    clearsky: 800,
    fair: 801,
    partlycloudy: 802,
    cloudy: 804,
    fog: 741,

    lightrain: 500,
    rain: 501,
    heavyrain: 502,
    lightrainshowers: 520,
    rainshowers: 521,
    heavyrainshowers: 522,
    lightrainandthunder: 200,
    rainandthunder: 201,
    heavyrainandthunder: 202,
    lightrainshowersandthunder: 200,
    rainshowersandthunder: 201,
    heavyrainshowersandthunder: 202,

    lightsleet: 611,
    sleet: 611,
    heavysleet: 611,
    lightsleetshowers: 612,
    sleetshowers: 613,
    heavysleetshowers: 613,
    lightsleetandthunder: 210,
    sleetandthunder: 211,
    heavysleetandthunder: 212,
    lightsleetshowersandthunder: 210,
    sleetshowersandthunder: 211,
    heavysleetshowersandthunder: 212,

    lightsnow: 600,
    snow: 601,
    heavysnow: 602,
    lightsnowshowers: 620,
    snowshowers: 621,
    heavysnowshowers: 622,
    lightsnowandthunder: 210,
    snowandthunder: 211,
    heavysnowandthunder: 212,
    lightsnowshowersandthunder: 210,
    snowshowersandthunder: 211,
    heavysnowshowersandthunder: 212,

    // The API spells these two with an extra "s".
    lightssleetshowersandthunder: 210,
    lightssnowshowersandthunder: 210,
  }),
);

/** Ignores the `_day`, `_night` or `_polartwilight` suffix. Null for an unknown symbol. */
export function convertSymbolToCode(symbolCode: string): number | null {
  return CONDITION_CODES.get(symbolCode.replace(/_.*/, '')) ?? null;
}
