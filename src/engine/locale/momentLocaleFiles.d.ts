// moment's locale files have no type declarations; they are imported only for their side effect.
declare module 'moment/locale/*';
