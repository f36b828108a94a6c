import { selectLocale } from '@/features/device/deviceSlice';
import { getFormatters, type Formatters } from '@/lib/formatters';

import { useAppSelector } from './storeHooks';

export function useFormatters(): Formatters {
  return getFormatters(useAppSelector(selectLocale));
}
