import { BUTTER, expect, MILK, test } from '@/test/e2e/shopping';

/** Longer than the scanner remembers a code that left its view. */
const A_WHILE_MS = 4_000;

test('a code held in view adds once, and again after it has been away', async ({ guest: app, camera, stack }) => {
  const [code] = stack.product(MILK).ean;
  await app.tap('Scan a barcode');
  await camera.show(code);
  await expect(app.alert(`${MILK} added`)).toBeVisible();
  await app.page.waitForTimeout(A_WHILE_MS);
  await camera.clear();
  await app.page.waitForTimeout(A_WHILE_MS);
  await expect(app.text('€0.89')).toBeVisible();

  await camera.show(code);
  await expect(app.text('€1.78')).toBeVisible();
});

test('the scanner reads nothing once closed, and works when opened again', async ({ guest: app, camera, stack }) => {
  await app.tap('Scan a barcode');
  await camera.show(stack.product(MILK).ean[0]);
  await expect(app.alert(`${MILK} added`)).toBeVisible();
  await app.tap('Close');
  await camera.show(stack.product(BUTTER).ean[0]);
  await app.page.waitForTimeout(A_WHILE_MS);
  await expect(app.tab('Cart')).toHaveAccessibleName('Cart 1 product');

  await app.tap('Scan a barcode');
  await expect(app.alert(`${BUTTER} added`)).toBeVisible();
  await app.expectCart({ [MILK]: 1, [BUTTER]: 1 });
});

test('a code read offline says so, and is added once back online', async ({ guest: app, camera, stack }) => {
  await app.goOffline();
  await app.tap('Scan a barcode');
  await camera.show(stack.product(MILK).ean[0]);
  await expect(app.button('Retry')).toBeVisible();
  await expect(app.alert("You're offline")).toBeVisible();

  await app.goOnline();
  await expect(app.alert(`${MILK} added`)).toBeVisible();
});
