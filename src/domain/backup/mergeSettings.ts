import { isRightToLeft } from '../languages/Language';
import { isCurrencyCode } from '../money/currencies';
import type { Settings } from '../settings/Settings';

/** The fields of a group are restored together, so that two sellers' details never mix. */
const SETTING_GROUPS = [
  {
    name: 'sellerDetails',
    keys: ['defaultSellerName', 'defaultSellerAddress', 'defaultSellerTaxNumber'],
  },
  { name: 'interfaceLanguage', keys: ['uiLanguage'] },
  { name: 'numberFormat', keys: ['numberFormat'] },
  { name: 'defaultCurrency', keys: ['defaultCurrency'] },
  { name: 'theme', keys: ['theme'] },
  { name: 'haptics', keys: ['isHapticsEnabled'] },
  { name: 'angleMode', keys: ['angleMode'] },
] as const;

type SettingGroup = (typeof SETTING_GROUPS)[number];

export interface SettingsMerge {
  changes: Partial<Settings>;
  changedGroups: SettingGroup['name'][];
}

function isGroupEqual({ keys }: SettingGroup, first: Settings, second: Settings): boolean {
  return keys.every((key) => first[key] === second[key]);
}

/** Takes a setting from `backup` only where `current` still has its value in `defaults`. */
export function mergeSettings(
  backup: Settings,
  current: Settings,
  defaults: Settings,
): SettingsMerge {
  // A language of the other direction would restart the app, which the user must choose to do.
  const needsRestart = isRightToLeft(backup.uiLanguage) !== isRightToLeft(current.uiLanguage);
  const restorable: Settings = {
    ...backup,
    uiLanguage: needsRestart ? current.uiLanguage : backup.uiLanguage,
    defaultCurrency: isCurrencyCode(backup.defaultCurrency)
      ? backup.defaultCurrency
      : current.defaultCurrency,
  };
  const groups = SETTING_GROUPS.filter(
    (group) => isGroupEqual(group, current, defaults) && !isGroupEqual(group, current, restorable),
  );
  const keys = groups.flatMap((group) => group.keys);
  return {
    changes: Object.fromEntries(keys.map((key) => [key, restorable[key]])),
    changedGroups: groups.map(({ name }) => name),
  };
}
