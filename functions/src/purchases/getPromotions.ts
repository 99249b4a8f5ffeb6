import { lisbonDay } from '@/core/day';
import { isOnPromotion } from '@/core/money';
import type { ShopperHandler } from '@/functions/src/callable';
import { getPurchases } from '@/functions/src/purchases/getPurchases';

export const getPromotions: ShopperHandler<'getPromotions'> = async (request, shopperId) => {
  const { purchases } = await getPurchases(request, shopperId);
  const today = lisbonDay();
  const promoted = purchases.filter(({ product }) => product && isOnPromotion(product, today));
  return { count: promoted.length, purchases: request.countOnly ? [] : promoted };
};
