import fc from 'fast-check';
import { formatCoordinates } from './coordinates';
import { parseCoordinates } from './parseCoordinates';

describe('parseCoordinates', () => {
  test.each([
    '48.85, 2.35',
    '48.85,2.35',
    '48.85 2.35',
    ' 48.85\u00a0,\t2.35\n',
    '48,85; 2,35',
    '48,85 2,35',
    '48,85, 2,35',
    '48,85,2,35',
    '48.85 / 2.35',
    '+48.85 +2.35',
    '(48.85, 2.35)',
    '48.85°, 2.35°',
    '48.85° N 2.35° E',
    '48,85° N, 2,35° E',
    '48.85n 2.35e',
    '48.85 north, 2.35 east',
    'N 48.85 E 2.35',
    '2.35° E, 48.85° N',
    `48°51'00"N 2°21'00"E`,
    '48° 51′ 0″ N, 2° 21′ 0″ E',
    '48 51 0 N 2 21 0 E',
    `N 48° 51.000' E 002° 21.000'`,
    'lat: 48.85, lon: 2.35',
    'Latitude 48.85 Longitude 2.35',
    'geo:48.85,2.35?z=12',
    'https://maps.example/place/Paris/@48.85,2.35,12z',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { lat: 48.85, lon: 2.35 } });
  });

  test.each([
    '-33.5, -70.75',
    '−33.5, −70.75',
    '-33,5; -70,75',
    '33.5 S 70.75 W',
    '-33.5 S -70.75 W',
    `33°30'S 70°45'W`,
  ])('reads %j as south and west', text => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { lat: -33.5, lon: -70.75 } });
  });

  test('rounds to four decimals', () => {
    expect(parseCoordinates('48.8583701, 2.2944813')).toEqual({ coordinates: { lat: 48.8584, lon: 2.2945 } });
  });

  test('reports a latitude beyond 90', () => {
    expect(parseCoordinates('151.2, -33.9')).toEqual({ error: 'latitudeOutOfRange' });
  });

  test('reports a longitude beyond 180', () => {
    expect(parseCoordinates('10, -181')).toEqual({ error: 'longitudeOutOfRange' });
  });

  test.each([
    '',
    'New York',
    'Paris 15',
    '48.85',
    '48.85,',
    '48.85 N 2.35 N',
    '48.85 N 2.35',
    `48°61'N 2°21'E`,
    '1 2 3',
  ])('does not take %j for coordinates', text => {
    expect(parseCoordinates(text)).toBeNull();
  });

  test('reads back what formatCoordinates writes', () => {
    const hundredths = (limit: number) => fc.integer({ min: -limit * 100, max: limit * 100 }).map(value => value / 100);
    fc.assert(
      fc.property(fc.record({ lat: hundredths(90), lon: hundredths(180) }), coordinates => {
        expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({ coordinates });
      }),
      { seed: 1 },
    );
  });
});
