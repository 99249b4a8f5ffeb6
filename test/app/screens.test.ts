import { isHiddenFromAccessibility } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { t } from '@/src/i18n';
import { BUTTER, MILK, SHOPPER } from '@/test/app/fakes/server';
import { heading, nativeViews, openApp, setInsets, tap, text } from '@/test/app/phone';
import { createList, goBack, openTab, order, signIn } from '@/test/app/shopper';

/** Jest lays nothing out. Insets far larger than any style show how many views in front leave room for each. */
const INSET = 1000;

function viewsInsetBy(...properties) {
  return nativeViews('View').filter((view) => {
    const style = StyleSheet.flatten(view.props.style) ?? {};
    return properties.some((name) => style[name] >= INSET) && !isHiddenFromAccessibility(view);
  }).length;
}

function expectScreen(title, content) {
  expect(heading(title)).toBeOnTheScreen();
  expect(text(content)).toBeOnTheScreen();
  const insets = { top: viewsInsetBy('paddingTop'), bottom: viewsInsetBy('paddingBottom', 'height') };
  expect({ title, ...insets }).toEqual({ title, top: 1, bottom: 1 });
}

test('all eleven screens render, each clear of the status bar and the home bar', async () => {
  await openApp();
  await setInsets({ top: INSET, bottom: INSET });
  expectScreen(t('common.signIn'), t('signIn.motto'));

  await signIn();
  expectScreen(t('appName'), t('home.prompt'));

  await tap(t('promotions.title'));
  expectScreen(t('promotions.title'), BUTTER.name);
  await goBack();

  await tap(t('settings.title'));
  expectScreen(t('settings.title'), SHOPPER.email);
  await goBack();

  await tap(t('scanner.title'));
  expectScreen(t('scanner.title'), t('scanner.aim'));
  await tap(t('common.close'));

  await order('leite mais manteiga');
  expectScreen(t('results.title'), BUTTER.name);
  await tap(t('product.add', { name: MILK.name }));
  await goBack();

  await openTab('Purchases');
  expectScreen(t('purchases.title'), MILK.name);

  await createList('Semana');
  expectScreen('Semana', t('list.empty'));
  await goBack();
  expectScreen(t('tabs.Lists'), 'Semana');

  await openTab('Cart');
  expectScreen(t('tabs.Cart'), MILK.name);

  await tap(t('cart.send'));
  expectScreen(t('handoff.title'), t('handoff.accepted', { count: 1 }));
});
