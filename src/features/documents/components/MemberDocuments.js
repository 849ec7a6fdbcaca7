import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState } from 'react';
import { IconTile, ListPlaceholder, ListRow, QueryView, RowGroup, SectionHeader } from '../../../components';
import { useDocumentsQuery } from '../hooks/documentQueries';
import { AddDocumentSheet } from './AddDocumentSheet';
import { DocumentRow } from './DocumentRow';

/** The Documents section of a profile. */
export function MemberDocuments({ membershipId }) {
  const documentsQuery = useDocumentsQuery(membershipId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <SectionHeader title="Documents" />
      <QueryView query={documentsQuery} placeholder={<ListPlaceholder rowCount={2} />}>
        {(documents) => (
          <RowGroup>
            {documents.map((document) => (
              <DocumentRow key={document.id} membershipId={membershipId} document={document} />
            ))}
            <ListRow
              aria-label="Add document"
              title="Add document"
              titleColor="brand"
              subtitle={documents.length === 0 && 'Keep contracts and certificates here.'}
              leading={<IconTile icon={FilePlus} />}
              onPress={() => setIsAdding(true)}
            />
          </RowGroup>
        )}
      </QueryView>
      {isAdding && <AddDocumentSheet membershipId={membershipId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
