import { t } from '@/src/i18n';
import carts from '@/test/app/cartsFormat1.json';
import { disk } from '@/test/app/fakes/disk';
import { BUTTER, MILK, server, SHOPPER } from '@/test/app/fakes/server';
import { closeApp, heading, openApp, restartApp, tap, text } from '@/test/app/phone';
import { goBack, openAsShopper, openTab } from '@/test/app/shopper';

async function openWith(storedCart) {
  await openAsShopper();
  await closeApp();
  disk.entries.set(`${SHOPPER.id}/cart/cart`, storedCart);
  await openApp();
}

// Phones hold these carts today. Never edit cartsFormat1.json: when this fails, the app needs to migrate them.
describe('a cart that the first release stored', () => {
  test.each([
    ['building', 'tabs.Cart', 'cart.send', 6],
    ['sending', 'handoff.failed', 'common.retry', 6],
    ['unanswered', 'handoff.failed', 'common.retry', 6],
    ['allRejected', 'handoff.rejected', 'common.retry', 6],
    ['keptAndLowered', 'tabs.Cart', 'cart.send', 2],
  ])('as %s opens at "%s", and is sent under its old id', async (state, title, send, milks) => {
    await openWith(carts[state]);
    if (title === 'tabs.Cart') await openTab('Cart');
    expect(heading(t(title, { count: 2 }))).toBeOnTheScreen();
    await tap(t(send));
    const cartSnapshot = [
      { sku: MILK.sku, quantity: milks },
      { sku: BUTTER.sku, quantity: 1 },
    ];
    expect(server.callsOf('handoff')).toMatchObject([{ cartId: JSON.parse(carts[state]).data.id, cartSnapshot }]);
  });

  test('with a rejection shows its result, and Clear leaves that line marked', async () => {
    await openWith(carts.partlyRejected);
    expect(heading('1 aceite, 1 recusado')).toBeOnTheScreen();
    await tap(t('handoff.clear'));
    expect([MILK.name, BUTTER.name, 'Esgotado'].filter(text)).toEqual([BUTTER.name, 'Esgotado']);
  });

  test('after a reduction says what the next send removes', async () => {
    await openWith(carts.keptAndLowered);
    await openTab('Cart');
    expect(text(t('cart.removes', { names: `4 × ${MILK.name}` }))).toBeOnTheScreen();
  });

  test('with no answer counts as one that may have arrived', async () => {
    await openWith(carts.unanswered);
    await goBack();
    await openTab('Cart');
    await tap(t('product.remove', BUTTER));
    expect(text(t('cart.removes', { names: `1 × ${BUTTER.name}` }))).toBeOnTheScreen();
  });
});

test.each(['__proto__', 'constructor', '41043\r'])(
  'a cart with the SKU %j is sent, and outlasts a restart',
  async (sku) => {
    await openWith(carts.building.replaceAll('"milk"', JSON.stringify(sku)));
    await openTab('Cart');
    await tap(t('cart.send'));
    await restartApp();
    expect(server.callsOf('handoff')[0].cartSnapshot).toContainEqual({ sku, quantity: 6 });
    expect(heading(t('handoff.accepted', { count: 2 }))).toBeOnTheScreen();
    expect(text(MILK.name)).toBeOnTheScreen();
  },
);
