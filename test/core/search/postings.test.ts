import { makeSorter, postingOf } from '@/core/search/indexing/postings';

const word = (...roles) => roles.flatMap((role, place) => (role ? postingOf({ details: [] }, place, '', role) : []));

test('products share a lot only if they are of one kind and use every word alike', () => {
  const sortIntoLots = makeSorter([1, 1, 1, 2, 1, 1, 1]);
  const leite = word('head', 'head', 'head', 'head', 'extra', 'head', null);
  const magro = word('detail', null, 'detail', 'detail', 'detail', null, 'detail');

  expect(sortIntoLots([leite], [leite, magro])).toEqual([[0, 2], [1, 5], [3], [4]]);
  expect(sortIntoLots([magro, leite], [magro])).toEqual([[0, 2, 4, 6], [3], [1, 5]]);
});
