import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listClientSuggestions } from '../../../database/invoices/suggestionQueries';
import type { Party, PartyRole } from '../../../domain/invoice/Invoice';
import { ActionRow } from '../../../ui/ActionRow';
import { RowGroup } from '../../../ui/Card';
import { TextField } from '../../../ui/fields/TextField';
import { AutosaveForm } from './AutosaveForm';
import { SuggestionChips } from './SuggestionChips';

interface PartyFormProps {
  invoiceId: string;
  partyRole: PartyRole;
  initialParty: Party;
  onSave: (party: Party) => Promise<boolean>;
  onDone: () => void;
}

export function PartyForm({
  invoiceId,
  partyRole,
  initialParty,
  onSave,
  onDone,
}: PartyFormProps): ReactElement {
  const { t } = useTranslation();
  const [party, setParty] = useState(initialParty);
  const [isTaxNumberShown, setIsTaxNumberShown] = useState(initialParty.taxNumber !== '');
  const trimmedParty = {
    name: party.name.trim(),
    address: party.address.trim(),
    taxNumber: party.taxNumber.trim(),
  };

  function selectClient(client: Party) {
    setParty(client);
    setIsTaxNumberShown(client.taxNumber !== '');
  }

  return (
    <AutosaveForm value={trimmedParty} onSave={onSave} onDone={onDone}>
      <RowGroup>
        <View>
          <TextField
            label={partyRole === 'client' ? t('invoices.clientName') : t('settings.sellerName')}
            value={party.name}
            onChangeText={(name) => setParty({ ...party, name })}
            autoCapitalize="words"
            autoFocus={initialParty.name === ''}
          />
          {partyRole === 'client' && (
            <SuggestionChips
              text={party.name}
              invoiceId={invoiceId}
              listSuggestions={listClientSuggestions}
              getLabel={({ name }) => name}
              onSelect={selectClient}
            />
          )}
        </View>
        <TextField
          label={t('common.address')}
          value={party.address}
          onChangeText={(address) => setParty({ ...party, address })}
          multiline
        />
        {isTaxNumberShown ? (
          <TextField
            label={t('common.taxNumber')}
            value={party.taxNumber}
            onChangeText={(taxNumber) => setParty({ ...party, taxNumber })}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus={party.taxNumber === ''}
          />
        ) : (
          <ActionRow
            label={t('invoices.addTaxNumber')}
            icon={Plus}
            color="primary"
            onPress={() => setIsTaxNumberShown(true)}
          />
        )}
      </RowGroup>
    </AutosaveForm>
  );
}
