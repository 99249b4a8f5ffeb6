import { screen } from '@testing-library/react-native';
import { t } from '@/src/i18n';
import { currentCart } from '@/src/stores/cart';
import { disk } from '@/test/app/fakes/disk';
import { BUTTER, MILK, server } from '@/test/app/fakes/server';
import { system } from '@/test/app/fakes/system';
import format1 from '@/test/app/format1.json';
import { button, happen, heading, inAnotherApp, openApp, restartApp, tap, text } from '@/test/app/phone';
import { createList, goBack, openAsGuest, openAsShopper, openTab, order } from '@/test/app/shopper';

async function expectCart(...products) {
  await openTab('Cart');
  expect([MILK, BUTTER].filter(({ name }) => text(name))).toEqual(products);
}

// Phones hold this data today. Never edit format1.json: when this fails, the app needs to migrate it.
test('what the first release stored opens whole, with no network', async () => {
  for (const [key, value] of Object.entries(format1)) disk.entries.set(key, JSON.stringify(value));
  system.isConnected = false;
  await openApp();
  const isRequests = (key) => /\/(commands\/queued|requests\/)/.test(key);
  expect([...disk.entries.keys()]).toEqual(
    expect.arrayContaining(Object.keys(format1).filter((key) => !isRequests(key))),
  );
  expect([...disk.entries.keys()].filter(isRequests)).toEqual([expect.stringMatching('^ana/requests/')]);
  expect(text(t('storage.damaged'))).toBeNull();
  expect(heading('1 accepted')).toBeOnTheScreen();
  await goBack();

  for (const raw of ['3 velas', 'pagar', '2 leite', 'manteiga']) expect(text(raw)).toBeOnTheScreen();
  expect(button('1 to choose')).toHaveTextContent('arroz', { exact: false });

  await expectCart(MILK);
  expect(screen.getAllByText('€4.00')).toHaveLength(2);

  await openTab('Lists');
  await tap('Semana');
  const [jam, butter, candles] = screen.getAllByRole('checkbox');
  expect(jam).toHaveTextContent(`Doce de Abóbora${t('product.dropped')}`, { exact: false });
  expect(butter).not.toBeChecked();
  expect(candles).toHaveTextContent('velasFree text3×', { exact: false });
  expect(candles).toBeChecked();
  await tap(t('list.addAll'));
  expect(text('doce de abóbora')).toBeOnTheScreen();
  await goBack();
  await goBack();
  await expectCart(MILK, BUTTER);

  await happen(() => system.setConnected(true));
  expect(server.callsOf('syncLists')[0].changed).toMatchObject([{ name: 'Semana', edits: [{ itemId: 'text:velas' }] }]);
});

test('the sign-in and the cart survive a restart', async () => {
  await openAsShopper();
  await order('2 leite');
  await restartApp();
  await order('pagar');
  expect(server.callsOf('handoff')).toMatchObject([{ cartSnapshot: [{ sku: MILK.sku, quantity: 2 }] }]);
});

describe('with milk in the cart', () => {
  beforeEach(async () => {
    await openAsGuest();
    await order('leite');
  });

  test('a search that finds it unchanged leaves the very same cart, so there is nothing to write', async () => {
    const cart = currentCart();
    await order('leite mais manteiga');
    expect(heading(t('results.title'))).toBeOnTheScreen();
    expect(currentCart()).toBe(cart);
  });

  test('a full disk says so, and the change is saved once the shopper has made room', async () => {
    disk.fault = 'full';
    await order('manteiga');
    expect(text(t('storage.full'))).toBeOnTheScreen();
    await expectCart(MILK, BUTTER);

    await inAnotherApp(() => (disk.fault = null));
    await restartApp();
    await expectCart(MILK, BUTTER);
  });

  test('a corrupt list says so and is set aside, and the rest opens', async () => {
    await createList('Semana');
    await goBack();
    await createList('Festa');
    const [key, whole] = [...disk.entries].find(([, value]) => value.includes('Festa'));
    const cutShort = whole.slice(0, -20);
    disk.entries.set(key, cutShort);

    await restartApp();
    expect(text(t('storage.damaged'))).toBeOnTheScreen();
    await expectCart(MILK);
    await openTab('Lists');
    expect(['Semana', 'Festa'].filter(text)).toEqual(['Semana']);
    expect([...disk.entries.values()]).toContain(cutShort);
  });

  test('an unreadable disk says so, and nothing on it is written over', async () => {
    disk.fault = 'unreadable';
    await restartApp();
    expect(text(t('storage.unreadable'))).toBeOnTheScreen();
    await tap(t('signIn.guest'));
    await order('manteiga');
    await expectCart(BUTTER);

    disk.fault = null;
    await restartApp();
    await expectCart(MILK);
  });
});

test('a shopper who opens the app on a full disk stays signed in', async () => {
  await openAsShopper();
  await order('leite');
  disk.fault = 'full';
  await restartApp();
  await expectCart(MILK);
});
