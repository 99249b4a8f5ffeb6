import { BUTTER, EGGS, expect, MILK, test } from '@/test/e2e/shopping';

/** Long enough for several reads. */
const A_WHILE_MS = 3_000;

// The camera's picture is 640 × 480, and a phone's screen shows only its middle.
for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`only the code inside the frame is added, at ${viewport.width} wide`, async ({ guest: app, camera, stack }) => {
    const [milk, butter, eggs] = [MILK, BUTTER, EGGS].map((name) => stack.product(name).ean[0]);
    await app.page.setViewportSize(viewport);
    await app.tap('Scan a barcode');
    await camera.film([{ code: milk }, { code: butter, y: 120 }, { code: eggs, y: 285 }]);
    await expect(app.alert(`${MILK} added`)).toBeVisible();
    await camera.film([
      { code: butter, x: 190 },
      { code: eggs, x: 450 },
    ]);
    await app.page.waitForTimeout(A_WHILE_MS);
    await app.expectCart({ [MILK]: 1 });
  });
}
