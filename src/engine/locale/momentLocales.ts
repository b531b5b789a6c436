// Locale files register themselves with `moment/moment`. A bundler may resolve plain `moment` to a second copy.
import moment from 'moment/moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/id';
import 'moment/locale/it';
import 'moment/locale/nl';
import 'moment/locale/pl';
import 'moment/locale/pt';
import 'moment/locale/ru';
import 'moment/locale/tr';

// Each locale file makes itself the global locale. This restores the default; nothing else reads or writes it.
moment.locale('en');

export function getLocaleData(momentLocale: string): moment.Locale {
  return moment.localeData(momentLocale);
}

/** Returns a UTC moment whose fields are those of the wall-clock time `wallMs`. */
export function createWallMoment(wallMs: number, momentLocale: string): moment.Moment {
  return moment.utc(wallMs).locale(momentLocale);
}
