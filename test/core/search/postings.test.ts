import { makeGrouper, postingOf } from '@/core/search/indexing/postings';

const token = (...roles) => roles.flatMap((role, docId) => (role ? postingOf({ details: [] }, docId, '', role) : []));

test('documents share a group only if they have one signature and use every token alike', () => {
  const groupAlike = makeGrouper([1, 1, 1, 2, 1, 1, 1]);
  const leite = token('head', 'head', 'head', 'head', 'extra', 'head', null);
  const magro = token('detail', null, 'detail', 'detail', 'detail', null, 'detail');

  expect(groupAlike([leite], [leite, magro])).toEqual([[0, 2], [1, 5], [3], [4]]);
  expect(groupAlike([magro, leite], [magro])).toEqual([[0, 2, 4, 6], [3], [1, 5]]);
});
