import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createDocument, deleteDocument, fetchDocuments } from '../api/documentRequests';

const documentKeys = { list: (membershipId) => ['documents', membershipId] };
const meta = { topics: ['documents'] };

export const useDocumentsQuery = (membershipId) =>
  useQuery({ queryKey: documentKeys.list(membershipId), queryFn: () => fetchDocuments(membershipId), meta });

const omitDocument = (documents, documentId) => documents.filter(({ id }) => id !== documentId);

function updateCachedDocuments(queryClient, membershipId, updateDocuments) {
  queryClient.setQueryData(
    documentKeys.list(membershipId),
    (documents) => documents && updateDocuments(documents),
  );
}

export function useCreateDocumentMutation(membershipId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => createDocument(membershipId, body),
    meta,
    onSuccess: (document) =>
      updateCachedDocuments(queryClient, membershipId, (documents) => [
        document,
        ...omitDocument(documents, document.id),
      ]),
  });
}

export function useDeleteDocumentMutation(membershipId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteDocument,
    meta,
    onSuccess: (_data, documentId) =>
      updateCachedDocuments(queryClient, membershipId, (documents) => omitDocument(documents, documentId)),
  });
}
