import { anyOf } from '@/core/command/pattern';

const PROMOTION = anyOf('promoção, promoções, promo, promos, desconto, descontos');
const IF_IT_IS = `(?:(?:mas )?s[óo] )?(?:(?:[oa]s? )?(?:que|se) ${anyOf('esteja, estejam, está, estão, estiver, estiverem, houver, tiver, tiverem, tenha, tenham, for')} )?`;
const ON_PROMOTION = new RegExp(
  `(?:^| )(?:${IF_IT_IS}(?:(?:(?:em|na|de|da|com) )?${PROMOTION}|em (?:oferta|saldo|campanha)))(?= |$)`,
  'g',
);

export const PROMOTION_WORDS = 'em promoção';

/** Writes each way to say it as "em promoção". */
export const withPlainPromotion = (text: string): string => text.replace(ON_PROMOTION, ` ${PROMOTION_WORDS}`).trim();

export const withoutPromotion = (text: string): string => text.replace(ON_PROMOTION, '').trim();
