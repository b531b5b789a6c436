import {
  createExpressionSnapshot,
  createLocation,
  createScope,
  describeError,
} from '../../../../test/support/expressions';
import { declareIndex } from '../../../engine/expression/scope';
import { VARIABLES } from '../../../engine/variables/catalog';
import { formatPath } from '../../../engine/variables/variablePaths';
import type { MailAccount } from '../../../types/mail';
import { filterSections, listBrowserSections } from './browserSections';

const scope = declareIndex(createScope({ accent: ['color', '#FF2ED373'] }), 'i');
const accounts: MailAccount[] = [
  {
    type: 'gmail',
    id: 'account1',
    address: 'sam@example.com',
    labels: [{ id: 'label1', key: '^i', name: 'Inbox', isSelected: true }],
  },
];
const automation = new Map([['name', 'value']]);
const sections = listBrowserSections(createExpressionSnapshot({ automation }), scope, accounts);

function listTexts(group: Parameters<typeof filterSections>[1], query: string) {
  return filterSections(sections, group, query).flatMap(section => section.data.map(entry => entry.text));
}

test('every variable of the catalog can be inserted', () => {
  const texts = sections.flatMap(section => section.data.map(entry => entry.text)).join();
  const paths = VARIABLES.map(definition => formatPath(definition, {}));
  expect(paths.filter(path => !texts.includes(`{${path}}`) && !texts.includes(`{${path}:`))).toEqual([]);
});

test('no entry is an error', () => {
  const sources = sections.flatMap(({ data }) =>
    data.map(({ text, kind }) => (kind === 'function' ? `$${text}$` : text)),
  );
  expect(sources.filter(source => describeError(source, { scope }) !== null)).toEqual([]);
});

test('each saved location has its own section', () => {
  const locations = [createLocation('loc2', 0, 0, 'Europe/Oslo'), createLocation('loc3', 0, 0, 'Asia/Tokyo', true)];
  const weatherSections = filterSections(
    listBrowserSections(createExpressionSnapshot({ locations }), scope, []),
    'Weather',
    '',
  );
  expect(weatherSections.map(({ title, data }) => [title, data[0].text])).toEqual([
    ['Weather · Oslo', '{wx.loc2.temp}'],
    ['Weather · Tokyo', '{wx.current.temp}'],
  ]);
});

test('a search matches words in any order, in labels and section titles', () => {
  expect(listTexts(null, ' TEMPERATURE  battery')).toEqual(['{batt.temp}']);
});

test('details appear only in their group or in a search', () => {
  const isListed = [listTexts(null, ''), listTexts('Weather', ''), listTexts(null, 'high')].map(texts =>
    texts.includes('{wx.max.d4}'),
  );
  expect(isListed).toEqual([false, true, true]);
});
