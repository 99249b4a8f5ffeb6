import * as account from '@/src/i18n/wording/account';
import * as cart from '@/src/i18n/wording/cart';
import * as commands from '@/src/i18n/wording/commands';
import * as common from '@/src/i18n/wording/common';
import * as lists from '@/src/i18n/wording/lists';
import * as products from '@/src/i18n/wording/products';
import * as purchases from '@/src/i18n/wording/purchases';
import * as reasons from '@/src/i18n/wording/reasons';
import * as scanner from '@/src/i18n/wording/scanner';
import * as voice from '@/src/i18n/wording/voice';

export const en = {
  ...account.en,
  ...cart.en,
  ...commands.en,
  ...common.en,
  ...lists.en,
  ...products.en,
  ...purchases.en,
  ...reasons.en,
  ...scanner.en,
  ...voice.en,
};

export const pt = {
  ...account.pt,
  ...cart.pt,
  ...commands.pt,
  ...common.pt,
  ...lists.pt,
  ...products.pt,
  ...purchases.pt,
  ...reasons.pt,
  ...scanner.pt,
  ...voice.pt,
};
