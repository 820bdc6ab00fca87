import { useTranslation } from 'react-i18next';

import { useSettings } from '../settings/SettingsContext';
import { getUnitNames, type UnitNames } from './getUnitNames';

export function useUnitNames(): UnitNames {
  const { t } = useTranslation();
  return getUnitNames(useSettings().uiLanguage, t);
}
