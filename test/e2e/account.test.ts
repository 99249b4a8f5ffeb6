import { addCustomer } from '@/dev/shop/shop';
import { bought, BREAD, BUTTER, expect, freshEmail, MILK, test, type App } from '@/test/e2e/shopping';

test('a bad address and a wrong code say so, and a pasted code signs in for good', async ({ app, stack }) => {
  const { email } = stack.newCustomer();
  await app.tap('Send code');
  await expect(app.alert('Enter a valid e-mail address')).toBeVisible();

  await app.askForCode(` ${email.toUpperCase()} `);
  const code = stack.inbox.codeFor(email);
  await app.enterCode(code === '000000' ? '111111' : '000000');
  await expect(app.alert('That code is wrong')).toBeVisible();
  await app.enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(app.tab('Home')).toBeVisible();

  await app.restart();
  await app.openSettings();
  await expect(app.text(email)).toBeVisible();
  await expect(app.text('Linked to your shop account')).toBeVisible();
});

test('a shopper whom the retailer refuses stays signed in, sees why and can try again', async ({ app, stack }) => {
  const email = freshEmail();
  await app.signIn(email);
  await expect(app.alert('The shop has no customer with this e-mail')).toBeVisible();
  await app.add(MILK);
  await app.type('pagar');
  await expect(app.text('Not linked to a shop account')).toBeVisible();

  addCustomer(stack.shop, email, []);
  await app.tap('Try linking again');
  await app.tap('Send to retailer cart');
  await expect(app.text('1 accepted')).toBeVisible();
});

test('a refused shopper takes the cart, lists and requests to another address', async ({
  app,
  anotherPhone,
  stack,
}) => {
  const [refused, { email }] = [freshEmail(), stack.newCustomer()];
  await app.signIn(refused);
  await app.add(`2 ${MILK}`);
  await app.type('arroz mais esparguete');
  await expect(app.cards('arroz').first()).toBeVisible();
  await app.createList('Semana');
  const synced = app.page.waitForResponse(
    (reply) => reply.url().endsWith('/syncLists') && !!reply.request().postData()?.includes(BREAD),
  );
  await app.add(BREAD);
  await synced;

  await app.restart();
  await expect(app.alert(refused)).toContainText('The shop has no customer');
  await app.button('Use another address').dblclick();
  await expect(app.alert('Your cart and lists come with you')).toBeVisible();
  await app.restart();
  await expect(app.alert(refused)).toBeVisible();
  await app.signIn(email);
  await expect(app.text('2 to choose')).toBeVisible();
  await app.expectCart({ [MILK]: 2 });
  expect(await app.saved()).not.toContain(refused);

  const other = await anotherPhone();
  await other.signIn(email);
  await other.openList('Semana');
  await other.expectItems(BREAD);
});

test("an address that the retailer has come to refuse sees and fills no customer's account", async ({ app, stack }) => {
  const customer = stack.newCustomer(bought(stack.product(BUTTER), 5));
  await app.signIn(customer.email);
  await app.open('Purchases');
  await app.tap(`Add ${BUTTER}`);

  stack.shop.customers.find(({ id }) => id === customer.customerId)!.email = freshEmail();
  await app.open('Cart');
  await app.tap('Send to retailer cart');
  await expect(app.text('Not linked to a shop account')).toBeVisible();
  expect(customer.basket()).toEqual({});
  await app.open('Purchases');
  await expect(app.button('Use another address')).toBeVisible();
  await expect(app.text(BUTTER)).toBeHidden();
});

test('the right code works again when its reply was lost', async ({ app, stack }) => {
  const { email } = stack.newCustomer();
  await app.askForCode(email);
  const restore = await app.intercept('confirmCode', (route) => route.fetch().then(() => route.abort()));
  await app.enterCode(stack.inbox.codeFor(email));
  await expect(app.alert('The server could not be reached')).toBeVisible();
  await restore();
  await app.tap('Confirm');
  await expect(app.tab('Home')).toBeVisible();
});

test('after many requests by strangers, the owner signs in with a long code', async ({ app, stack }) => {
  const { email } = stack.newCustomer();
  for (let host = 0; host < 20; host++) {
    await stack.call('requestCode', { email, language: 'pt-PT' }, undefined, {
      'X-Forwarded-For': `198.51.100.${host}`,
    });
  }
  await app.askForCode(email);
  await app.page.getByRole('textbox', { name: '16-digit code' }).pressSequentially(stack.inbox.codeFor(email));
  await expect(app.tab('Home')).toBeVisible();
});

test('the privacy policy and the page on deleting open from Sign-in', async ({ app }) => {
  for (const [label, title] of [
    ['Privacy policy', 'Privacy policy'],
    ['About deleting an account', 'Deleting an account'],
  ]) {
    const [page] = await Promise.all([app.page.waitForEvent('popup'), app.tap(label)]);
    await expect(page.getByRole('heading')).toHaveText(title);
    await page.close();
  }
});

test("a guest's cart, lists and requests join the account", async ({ guest: app, anotherPhone, stack }) => {
  const { email } = stack.newCustomer();
  await app.add(`2 ${MILK}`);
  await app.type('arroz mais esparguete');
  await expect(app.cards('arroz').first()).toBeVisible();
  await app.createList('Semana');
  await app.add(BREAD);
  await app.openSettings();
  await app.tap('Sign in');
  await app.signIn(email);
  await expect(app.text('2 to choose')).toBeVisible();
  await app.expectCart({ [MILK]: 2 });
  expect(await app.saved()).not.toContain('guest/');

  const other = await anotherPhone();
  await other.signIn(email);
  await other.openList('Semana');
  await other.tap('Add all to cart');
  await expect(other.alert(`${BREAD} added`)).toBeVisible();
  await other.expectCart({ [BREAD]: 1 });
});

test.describe('when a shopper leaves', () => {
  let shopper: { email: string; id: string };

  test.beforeEach(async ({ app, stack }) => {
    shopper = await stack.newShopper(bought(stack.product(BUTTER), 5));
    await app.signIn(shopper.email);
    await app.add(MILK);
    await app.box.fill('rascunho');
    await app.createList('Semana');
    await app.add(BREAD);
    await app.open('Purchases');
    await expect(app.text(BUTTER)).toBeVisible();
  });

  async function expectNothingInherited(app: App) {
    await expect(app.box).toBeEmpty();
    await expect(app.text('Recent')).toBeHidden();
    await app.expectCart({});
    await app.open('Lists');
    await expect(app.text('No lists yet')).toBeVisible();
    await app.open('Purchases');
    await expect(app.text(/Your purchases will appear|Sign in to see/)).toBeVisible();
  }

  async function expectErased(app: App) {
    await expect(app.button('Send code')).toBeVisible();
    await expect.poll(app.saved).not.toMatch(new RegExp([shopper.id, shopper.email, 'Leite', 'Semana'].join('|')));
  }

  test('signing out asks first, and leaves nothing', async ({ app, stack }) => {
    await app.openSettings();
    await app.tap('Sign out');
    await expect(app.sheet).toContainText('The cart on this phone will be lost');
    await app.confirm('Sign out');
    await expectErased(app);

    await app.signIn(stack.newCustomer().email);
    await expectNothingInherited(app);
  });

  test('an expired sign-in hides everything from others, and loses nothing', async ({ app, stack }) => {
    await stack.auth.updateUser(shopper.id, { disabled: true });
    await app.restart();
    await expect(app.alert('Your sign-in has ended')).toBeVisible();
    await stack.auth.updateUser(shopper.id, { disabled: false });

    await app.tap('Continue as guest');
    await expectNothingInherited(app);
    await app.tap('Sign in');
    await app.signIn(stack.newCustomer().email);
    await expectNothingInherited(app);
    await app.openSettings();
    await app.tap('Sign out');

    await app.signIn(shopper.email);
    await app.expectCart({ [MILK]: 1 });
    await app.openList('Semana');
    await app.expectItems(BREAD);
  });

  test('deleting the account removes it from the server and the device', async ({ app, stack }) => {
    await app.openSettings();
    await app.tap('Delete account');
    await app.confirm('Delete account');
    await expectErased(app);
    expect(await stack.db.doc(`users/${shopper.id}`).listCollections()).toEqual([]);
    await expect(stack.auth.getUser(shopper.id)).rejects.toThrow(/no user record/);

    await app.tap('Continue as guest');
    await expectNothingInherited(app);
  });

  for (const [when, notice] of Object.entries({
    'while this one is open': (app: App) =>
      app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    'while this one is closed': (app: App) => app.restart(),
  })) {
    test(`a deletion from another phone, ${when}, erases this one too`, async ({ app, stack }) => {
      await stack.call('deleteAccount', {}, (await stack.signIn(shopper.email)).token);
      await notice(app);
      await expectErased(app);

      await app.signIn(stack.newCustomer().email);
      await expectNothingInherited(app);
    });
  }
});
