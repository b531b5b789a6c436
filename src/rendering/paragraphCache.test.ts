import { createParagraphCache } from './paragraphCache';

const createParagraph = () => ({ dispose: jest.fn() });
const createLongKey = (character: string) => character.repeat(3000);

test('a key gives the same paragraph again', () => {
  const cache = createParagraphCache();
  const paragraph = cache.getParagraph('key', createParagraph);
  expect(cache.getParagraph('key', createParagraph)).toBe(paragraph);
});

test('a full cache disposes of the least recently used paragraph', () => {
  const cache = createParagraphCache();
  const [first, second] = ['a', 'b', 'a', 'c'].map(name => cache.getParagraph(createLongKey(name), createParagraph));
  expect(first.dispose).not.toHaveBeenCalled();
  expect(second.dispose).toHaveBeenCalledTimes(1);
});

test('a paragraph whose key exceeds the capacity stays valid until the next call', () => {
  const cache = createParagraphCache();
  const paragraph = cache.getParagraph('a'.repeat(9000), createParagraph);
  expect(paragraph.dispose).not.toHaveBeenCalled();
  cache.getParagraph('key', createParagraph);
  expect(paragraph.dispose).toHaveBeenCalledTimes(1);
});

test('dispose disposes of every paragraph', () => {
  const cache = createParagraphCache();
  const paragraphs = ['a', 'b'].map(key => cache.getParagraph(key, createParagraph));
  cache.dispose();
  expect(paragraphs.map(paragraph => paragraph.dispose.mock.calls.length)).toEqual([1, 1]);
});
