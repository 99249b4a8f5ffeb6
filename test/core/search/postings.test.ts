import { findPosting, makeGrouper, postingOf, roleOf } from '@/core/search/indexing/postings';

const token = (...roles) => roles.flatMap((role, docId) => (role ? postingOf({ details: [] }, docId, '', role) : []));

const leite = token('head', 'head', 'head', 'head', 'extra', 'head', null);
const magro = token('detail', null, 'detail', 'detail', 'detail', null, 'detail');
const grouper = makeGrouper([1, 1, 1, 2, 1, 1, 1]);
const groupAlike = (candidates, lists, match = () => true) =>
  grouper({ candidates, lists, mentions: [] }, match).map(({ docIds }) => docIds);

test('documents share a group only if they have one signature and use every token alike', () => {
  expect(groupAlike([leite], [leite, magro])).toEqual([[0, 2], [1, 5], [3], [4]]);
  expect(groupAlike([magro, leite], [magro])).toEqual([[0, 2, 4, 6], [3], [1, 5]]);
});

test('one document is matched for all that use the tokens alike, and they fail with it', () => {
  const match = jest.fn((docId) => (docId === 0 ? null : true));

  expect(groupAlike([leite], [leite, magro], match)).toEqual([[1, 5], [4]]);
  expect(match.mock.calls).toEqual([[0], [1], [4]]);
});

test("a document's posting is found with its role, and only where it has one", () => {
  const found = [0, 1, 2, 3, 4, 5, 6].map((docId) => findPosting(leite, docId));

  expect(found.slice(0, 6).map(roleOf)).toEqual(['head', 'head', 'head', 'head', 'extra', 'head']);
  expect([found[6], findPosting(magro, 1), findPosting([], 0)]).toEqual([undefined, undefined, undefined]);
});
