import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateTimeFormatters, type DateTimeFormatters } from './createDateTimeFormatters';
import { useFormatters } from './useFormatters';

export function useDateTimeFormatters(): DateTimeFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => createDateTimeFormatters(formatters, t), [formatters, t]);
}
