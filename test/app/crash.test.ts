import { t } from '@/src/i18n';
import { useCommandsStore } from '@/src/stores/commands';
import { MILK, server } from '@/test/app/fakes/server';
import { happen, heading, tap, text } from '@/test/app/phone';
import { openAsGuest, openTab, order } from '@/test/app/shopper';

/** Takes the console from the set-up, which fails a test on any error there. */
async function loggedDuring(work) {
  const usual = console.error.getMockImplementation();
  console.error.mockImplementation(() => {});
  await work();
  console.error.mockImplementation(usual);
  return console.error.mock.calls.filter(([label]) => label === 'Unexpected error:').map(([, error]) => error);
}

test('an error while drawing is logged, and a restart brings the cart back', async () => {
  await openAsGuest();
  await order('leite');
  const logged = await loggedDuring(() => happen(() => useCommandsStore.setState({ recent: [null] })));
  expect(logged).toEqual([expect.any(TypeError)]);
  expect(heading(t('crash.title'))).toBeOnTheScreen();

  await tap(t('crash.restart'));
  await openTab('Cart');
  expect(text(MILK.name)).toBeOnTheScreen();
});

test('a reply that the app cannot read is logged once, with its cause', async () => {
  await openAsGuest();
  server.functions.searchProducts = () => ({ sections: 'none' });
  expect(await loggedDuring(() => order('leite'))).toMatchObject([{ name: 'ZodError' }]);
});
