import type { Product } from '../../domain/subscription';
import { translate } from '../../locales';

/** "$4.99 a month" */
export function formatPrice({ period, price }: Product): string {
  return translate(`subscription.prices.${period}`, { price });
}
