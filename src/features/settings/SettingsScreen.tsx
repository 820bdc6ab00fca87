import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyRow } from '../../common/pickers/CurrencyRow';
import { useStackNavigation } from '../../common/routes/routes';
import { useSettings, useUpdateSettings } from '../../common/settings/SettingsContext';
import { formatNumber } from '../../domain/numbers/formatNumber';
import { NUMBER_FORMATS } from '../../domain/numbers/NumberFormat';
import { THEME_SETTINGS } from '../../domain/settings/Settings';
import { RowGroup } from '../../ui/Card';
import { ChoiceRow } from '../../ui/overlays/ChoiceRow';
import { Screen } from '../../ui/screen/Screen';
import { ScreenScrollView } from '../../ui/screen/ScreenScrollView';
import { TabHeader } from '../../ui/screen/TabHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { ValueRow } from '../../ui/ValueRow';
import { AdPrivacyRow } from './AdPrivacyRow';
import { BackupRows } from './BackupRows';
import { ClearHistoryRow } from './ClearHistoryRow';
import { InterfaceLanguageRow } from './InterfaceLanguageRow';
import { NextInvoiceNumberRow } from './NextInvoiceNumberRow';
import { SellerDetailsRow } from './SellerDetailsRow';

const SAMPLE_NUMBER = '1234567.89';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const numberFormatOptions = NUMBER_FORMATS.map((value) => ({
    value,
    label: formatNumber(SAMPLE_NUMBER, value),
    caption: t(`settings.numberFormats.${value}`),
  }));
  const themeOptions = THEME_SETTINGS.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));

  return (
    <Screen>
      <TabHeader title={t('tabs.settings')} />
      <ScreenScrollView>
        <RowGroup>
          <InterfaceLanguageRow />
          <ChoiceRow
            label={t('settings.numberFormat')}
            options={numberFormatOptions}
            value={settings.numberFormat}
            onChange={(numberFormat) => updateSettings({ numberFormat })}
          />
          <CurrencyRow
            label={t('settings.defaultCurrency')}
            currency={settings.defaultCurrency}
            onChange={(defaultCurrency) => updateSettings({ defaultCurrency })}
          />
        </RowGroup>
        <RowGroup>
          <ChoiceRow
            label={t('settings.theme')}
            options={themeOptions}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
          <SwitchRow
            label={t('settings.haptics')}
            isOn={settings.isHapticsEnabled}
            onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
          />
        </RowGroup>

        <SectionHeader title={t('tabs.invoices')} />
        <RowGroup>
          <SellerDetailsRow />
          <NextInvoiceNumberRow />
        </RowGroup>

        <SectionHeader title={t('settings.data')} />
        <RowGroup>
          <BackupRows />
          <ClearHistoryRow />
        </RowGroup>
        <AdPrivacyRow />
        <RowGroup>
          <ValueRow label={t('about.title')} onPress={() => navigation.navigate('About')} />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
