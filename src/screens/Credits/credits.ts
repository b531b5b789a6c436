import type { Link } from '../../components/LinkCard';
import { BUNDLED_FONTS } from '../../constants/bundledFonts';

export interface License {
  readonly title: string;
  readonly detail: string;
  /** An `AssetStore` path. */
  readonly path: string;
}

export const LOCATION_CREDITS: readonly Link[] = [
  { title: 'Cities from GeoNames', detail: 'Creative Commons BY 4.0', url: 'https://www.geonames.org/' },
  {
    title: 'Time zone borders © OpenStreetMap contributors',
    detail: 'Through timezone-boundary-builder, Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'Week rules from Unicode CLDR', detail: 'Unicode Licence v3', url: 'https://cldr.unicode.org/' },
];

export const LICENSES: readonly License[] = [
  ...BUNDLED_FONTS.map(({ name }) => ({
    title: name,
    detail: 'SIL Open Font Licence 1.1',
    path: `fonts/licenses/${name.replaceAll(' ', '')}.txt`,
  })),
  { title: 'Material Design Icons', detail: 'Apache Licence 2.0', path: 'icons/licenses/MaterialDesignIcons.txt' },
  { title: 'Yr weather symbols', detail: 'MIT Licence', path: 'icons/licenses/WeatherSymbols.txt' },
  { title: 'Open-source libraries', detail: 'React Native, Skia and others', path: 'data/libraryLicenses.txt' },
];
