import { memoizeByReference } from '../domain/memoize';
import { createFormatters } from '../i18n/formatters';
import { useAppState } from './useAppStore';

const getFormatters = memoizeByReference(createFormatters);

export function useI18n() {
  return getFormatters(useAppState((state) => state.locale));
}
