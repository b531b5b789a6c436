import { searchApps } from './searchApps';

const APPS = ['Zoom', 'eBay', 'Météo-France', 'Clock'].map(label => ({ packageName: label, label }));
const searchLabels = query => searchApps(APPS, query).map(app => app.label);

test('apps are sorted regardless of letter case', () => {
  expect(searchLabels('')).toEqual(['Clock', 'eBay', 'Météo-France', 'Zoom']);
});

test.each(['meteo', ' FRANCE ', 'france météo'])('%j finds an accented name', query => {
  expect(searchLabels(query)).toEqual(['Météo-France']);
});
