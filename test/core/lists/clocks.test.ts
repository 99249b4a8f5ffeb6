import { sharedList, YEAR } from '@/test/core/lists/account';
import { syncAll, text } from '@/test/core/lists/phone';

let account, ana, rui;

beforeEach(async () => {
  ({ account, ana, rui } = await sharedList());
});

describe.each([
  ['fast', YEAR],
  ['slow', -YEAR],
])('a phone whose clock is a year %s', (_, skew) => {
  test.each([false, true])('wins only where it edited last (reconnects first: %s)', async (isFirst) => {
    ana.skew = skew;
    ana.remove('leite');
    rui.tick('leite');
    rui.tick('pão');
    ana.remove('pão');
    await (isFirst ? syncAll(ana, rui) : syncAll(rui, ana));
    expect(ana.names()).toEqual(['leite', 'ovos']);
    expect(rui.items()).toEqual(ana.items());
  });
});

describe('an edit dated in the future', () => {
  beforeEach(() => {
    ana.skew = YEAR;
    ana.rename('Da Ana');
    ana.skew = 0;
  });

  test('is stamped on arrival, and gives way to a later one on every phone', async () => {
    await ana.sync();
    expect(account.documents.get('week').updatedAt).toBe(account.now);
    rui.rename('Do Rui');
    await syncAll(rui, ana);
    expect(ana.listNames()).toEqual(['Do Rui']);
  });

  test('does not win anew when it is sent again after a lost reply', async () => {
    await ana.send();
    rui.rename('Do Rui');
    ana.tick('leite');
    await syncAll(rui, ana);
    expect(ana.listNames()).toEqual(['Do Rui']);
    expect(rui.ticked()).toEqual(['leite']);
  });
});

test('an edit dated long ago still replaces the version that it changed', async () => {
  rui.skew = -YEAR;
  rui.tick('leite');
  rui.skew = 0;
  await syncAll(rui, ana);
  expect(ana.ticked()).toEqual(['leite']);
});

test('an edit that was slow to arrive does not beat the next from the same phone', async () => {
  ana.tick('leite');
  account.delay = 10_000;
  const { receive } = await ana.send();
  account.delay = 0;
  // Made while the request was still on its way.
  ana.skew = -9000;
  ana.tick('leite', false);
  ana.skew = 0;
  receive();
  await ana.sync();
  expect(ana.ticked()).toEqual([]);
});

test('a request that arrives again much later changes nothing', async () => {
  ana.add(['sal']);
  ana.create('Festa', 'party');
  const [{ request }] = await ana.sync();
  await rui.sync();
  rui.remove('sal');
  rui.delete('party');
  await rui.sync();
  account.now += YEAR;
  await account.call(request);
  await ana.sync();
  expect(ana.listNames()).toEqual(['Semana']);
  expect(ana.names()).toEqual(['leite', 'pão', 'ovos']);
});

test.each([false, true])(
  'an item removed after a lost reply to its addition stays removed (restart: %s)',
  async (restarts) => {
    ana.add(['sal']);
    await ana.send();
    if (restarts) ana.launch(ana.lists);
    ana.remove('sal');
    await ana.sync();
    expect(ana.names()).toEqual(['leite', 'pão', 'ovos']);
  },
);

test('edits count after the app died with an edit sent but not saved', async () => {
  const saved = ana.lists;
  ana.tick('leite');
  await ana.send();
  ana.launch(saved);
  ana.tick('pão');
  await ana.sync();
  expect(ana.ticked()).toEqual(['leite', 'pão']);
});

describe('a phone and its copy', () => {
  test('both keep their edits, though the earlier ones arrive later', async () => {
    rui.launch(ana.lists);
    rui.tick('leite');
    ana.tick('pão');
    await syncAll(ana, rui);
    expect(ana.ticked()).toEqual(['leite', 'pão']);
  });

  test('make an edit that was copied with them count once', async () => {
    ana.add([text('sal', 6)]);
    rui.launch(ana.lists);
    await ana.sync();
    ana.recount('sal', 2);
    await syncAll(ana, rui);
    expect(rui.item('sal').quantity).toBe(2);
  });
});
