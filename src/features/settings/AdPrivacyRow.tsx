import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAds } from '../../common/ads/AdsContext';
import { useDeviceAction } from '../../common/result-actions/useDeviceAction';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';

export function AdPrivacyRow(): ReactElement | null {
  const { t } = useTranslation();
  const { hasPrivacyOptions, showPrivacyOptions } = useAds();
  const runDeviceAction = useDeviceAction();
  if (!hasPrivacyOptions) {
    return null;
  }
  return (
    <RowGroup>
      <ActionRow
        label={t('ads.privacyChoices')}
        icon={ShieldCheck}
        onPress={() => runDeviceAction(showPrivacyOptions, t('ads.privacyFailed'))}
      />
    </RowGroup>
  );
}
