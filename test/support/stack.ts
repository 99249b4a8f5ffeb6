import { test as base } from '@playwright/test';
import type { Order } from '@/core/purchases';
import { startStack, type Stack } from '@/dev/stack';
import { newCustomer, newShopper } from '@/test/support/customers';
import { Faults } from '@/test/support/faults';

export { expect } from '@playwright/test';
export { bought, freshEmail } from '@/test/support/customers';

function forOneTest(stack: Stack) {
  const logStart = stack.emulators.log().length;
  return {
    ...stack,
    newCustomer: (...orders: Order[][]) => newCustomer(stack, orders.flat()),
    newShopper: (...orders: Order[][]) => newShopper(stack, orders.flat()),
    /** What the functions have logged during this test. */
    log: () => stack.emulators.log().slice(logStart),
    product(name: string) {
      const product = stack.shop.products.find((candidate) => candidate.name === name);
      if (!product) throw new Error(`The shop sells no "${name}".`);
      return product;
    },
  };
}

export type TestStack = ReturnType<typeof forOneTest>;

/** Each worker starts one stack. After each test its faults are cleared, and its catalogue and stock are put back. */
export const test = base.extend<{ stack: TestStack }, { faults: Faults; workerStack: Stack }>({
  faults: [new Faults(), { scope: 'worker' }],

  workerStack: [
    async ({ faults: { retailerMiddleware, mailMiddleware } }, provide) => {
      const stack = await startStack({ retailerMiddleware, mailMiddleware });
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  async stack({ workerStack, faults }, provide, testInfo) {
    const stack = forOneTest(workerStack);
    const products = structuredClone(stack.shop.products);
    const soldOut = new Set(stack.shop.soldOut);
    await provide(stack);

    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('functions log', { body: stack.log() });
    faults.clear();
    stack.shop.soldOut = soldOut;
    await stack.replaceCatalogue(products);
  },
});
