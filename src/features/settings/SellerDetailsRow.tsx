import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '../../common/settings/SettingsContext';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { TextField } from '../../ui/fields/TextField';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';

/** Saves as the user types, so that closing the sheet in any way loses nothing. */
function SellerDetailsForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { defaultSellerName, defaultSellerAddress, defaultSellerTaxNumber } = useSettings();
  const updateSettings = useUpdateSettings();
  const [seller, setSeller] = useState({
    defaultSellerName,
    defaultSellerAddress,
    defaultSellerTaxNumber,
  });

  const getFieldProps = (key: keyof typeof seller) => ({
    value: seller[key],
    onChangeText(text: string) {
      const nextSeller = { ...seller, [key]: text };
      setSeller(nextSeller);
      void updateSettings(nextSeller);
    },
  });

  async function finishEditing() {
    const { status } = await updateSettings(seller);
    if (status === 'ok') {
      onDone();
    }
  }

  return (
    <>
      <RowGroup>
        <TextField
          label={t('settings.sellerName')}
          autoCapitalize="words"
          {...getFieldProps('defaultSellerName')}
        />
        <TextField
          label={t('common.address')}
          multiline
          {...getFieldProps('defaultSellerAddress')}
        />
        <TextField
          label={t('common.taxNumber')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...getFieldProps('defaultSellerTaxNumber')}
        />
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.sellerHint')}
      </Text>
      <Button label={t('common.done')} onPress={finishEditing} />
    </>
  );
}

export function SellerDetailsRow(): ReactElement {
  const { t } = useTranslation();
  const { defaultSellerName } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ValueRow
        label={t('settings.sellerDetails')}
        value={defaultSellerName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.sellerDetails')} onClose={closeSheet}>
          <SellerDetailsForm onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
