import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import {
  Button,
  IconTile,
  ListPlaceholder,
  ListRow,
  QueryView,
  RowGroup,
  SectionHeader,
} from '../../../components';
import { useToday } from '../../session';
import { useContractHistoryQuery } from '../hooks/contractQueries';
import { ContractRow } from './ContractRow';
import { ContractSheet } from './ContractSheet';

/** The contract section of a profile. */
export function MemberContracts({ member }) {
  const today = useToday();
  const historyQuery = useContractHistoryQuery(member.id);
  const [editedContract, setEditedContract] = useState(null);
  const { versions = [], canEdit, canEditRate } = historyQuery.data ?? {};
  const hasContract = versions.length > 0;

  // A first contract starts when the member joined, so that it prices the hours that they have already worked.
  const addFirstVersion = () => setEditedContract({ startDate: member.joinedDate });
  const addNextVersion = () =>
    setEditedContract({
      ...(versions.find(({ status }) => status === 'current') ?? versions[0]),
      id: undefined,
      startDate: today,
    });

  const renderVersions = () => (
    <RowGroup>
      {versions.map((contract) => (
        <ContractRow
          key={contract.id}
          contract={contract}
          onPress={canEdit ? () => setEditedContract(contract) : undefined}
        />
      ))}
      {!hasContract && (
        <ListRow
          title="No contract yet"
          subtitle="It sets hours, leave and pay."
          leading={<IconTile icon={FilePen} tone="neutral" />}
          action={
            canEdit && (
              <Button
                isCompact
                variant="tinted"
                label="Add"
                aria-label="Add contract"
                onPress={addFirstVersion}
              />
            )
          }
        />
      )}
    </RowGroup>
  );

  return (
    <>
      <SectionHeader
        title="Contract"
        actionLabel={canEdit && hasContract && 'New terms'}
        onActionPress={addNextVersion}
      />
      <QueryView query={historyQuery} placeholder={<ListPlaceholder rowCount={2} />}>
        {renderVersions}
      </QueryView>
      {editedContract && (
        <ContractSheet
          member={member}
          contract={editedContract}
          canEditRate={canEditRate}
          onClose={() => setEditedContract(null)}
        />
      )}
    </>
  );
}
