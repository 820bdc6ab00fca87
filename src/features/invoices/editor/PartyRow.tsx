import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Party, PartyRole } from '../../../domain/invoice/Invoice';
import { Icon } from '../../../ui/Icon';
import { RowContainer } from '../../../ui/RowContainer';
import { rowStyles } from '../../../ui/rowStyles';
import { Text } from '../../../ui/Text';

interface PartyRowProps {
  partyRole: PartyRole;
  party: Party;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function PartyRow({ partyRole, party, onPress }: PartyRowProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`invoices.${partyRole}.label`);
  const taxNumber = party.taxNumber && t('invoices.taxNumber', { number: party.taxNumber });
  const details = [party.address, taxNumber].filter(Boolean).join('\n');
  const placeholder = onPress ? t(`invoices.${partyRole}.placeholder`) : '–';
  const name = party.name || placeholder;
  const spokenValue = [name, details].filter(Boolean).join(', ');
  return (
    <RowContainer label={label} aria-valuetext={spokenValue} onPress={onPress}>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <View style={rowStyles.fill}>
        <Text variant="bodyStrong" color={onPress && party.name === '' ? 'primary' : 'text'}>
          {name}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
      </View>
      {onPress && <Icon source={ChevronRight} color="textMuted" size={18} isDirectional />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 38, maxWidth: '30%' },
});
