export { usePromotions } from '@/src/hooks/usePurchases';
