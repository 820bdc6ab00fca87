import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../../common/formatting/useFormatters';
import type { Party, PartyRole } from '../../../domain/invoice/Invoice';
import { Icon } from '../../../ui/Icon';
import { RowContainer } from '../../../ui/RowContainer';
import { rowStyles } from '../../../ui/rowStyles';
import { Text } from '../../../ui/Text';

/** A longer label would overflow its column, so both parties' labels move above the names. */
const MAX_COLUMN_LABEL_LENGTH = 5;

interface PartyRowProps {
  partyRole: PartyRole;
  party: Party;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function PartyRow({ partyRole, party, onPress }: PartyRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMath } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const isStacked = [t('invoices.seller.label'), t('invoices.client.label')].some(
    ({ length }) => length * fontScale > MAX_COLUMN_LABEL_LENGTH,
  );
  const label = t(`invoices.${partyRole}.label`);
  const taxNumber =
    party.taxNumber && t('invoices.taxNumber', { number: formatMath(party.taxNumber) });
  // Each detail is its own text, because the address may have another direction than the interface.
  const details = [party.address, taxNumber].filter(Boolean);
  const placeholder = onPress ? t(`invoices.${partyRole}.placeholder`) : '–';
  const name = party.name || placeholder;
  const spokenValue = [name, ...details].join(', ');
  const labelElement = (
    <Text variant="caption" color="textMuted" style={styles.label}>
      {label}
    </Text>
  );
  return (
    <RowContainer label={label} aria-valuetext={spokenValue} onPress={onPress}>
      {!isStacked && labelElement}
      <View style={rowStyles.fill}>
        {isStacked && labelElement}
        <Text variant="bodyStrong" color={onPress && party.name === '' ? 'primary' : 'text'}>
          {name}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textMuted">
            {detail}
          </Text>
        ))}
      </View>
      {onPress && <Icon source={ChevronRight} color="textMuted" size={18} isDirectional />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 38 },
});
