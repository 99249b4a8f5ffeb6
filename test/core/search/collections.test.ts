import { memoize } from '@/core/search/collections';

test('a text is read once, and again after the limit has made room', () => {
  const read = jest.fn((text) => text.length);
  const lengthOf = memoize(read, 3);

  expect(['a', 'bb', 'a', 'ccc', 'a'].map(lengthOf)).toEqual([1, 2, 1, 3, 1]);
  expect(read.mock.calls.flat()).toEqual(['a', 'bb', 'ccc', 'a']);
});
