import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft, PartyRole } from '../../../domain/invoice/Invoice';
import { RowGroup } from '../../../ui/Card';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PartyForm } from '../forms/PartyForm';
import { PartyRow } from './PartyRow';
import type { EditDraft } from './useDraftEdit';

export function DraftParties({
  draft,
  editDraft,
}: {
  draft: Draft;
  editDraft: EditDraft;
}): ReactElement {
  const { t } = useTranslation();
  const [editedRole, setEditedRole] = useState<PartyRole | null>(null);
  const closeSheet = () => setEditedRole(null);
  return (
    <>
      <RowGroup>
        <PartyRow partyRole="seller" party={draft.seller} onPress={() => setEditedRole('seller')} />
        <PartyRow partyRole="client" party={draft.client} onPress={() => setEditedRole('client')} />
      </RowGroup>
      {editedRole !== null && (
        <Sheet
          title={
            editedRole === 'seller' ? t('settings.sellerDetails') : t('invoices.clientDetails')
          }
          onClose={closeSheet}
        >
          <PartyForm
            invoiceId={draft.id}
            partyRole={editedRole}
            initialParty={draft[editedRole]}
            onSave={(party) => editDraft(() => ({ [editedRole]: party }))}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
