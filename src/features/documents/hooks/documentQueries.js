import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { removeListItem, saveListItem } from '../../../api/listCache';
import { createDocument, deleteDocument, fetchDocuments } from '../api/documentRequests';

const documentKeys = { getList: (membershipId) => ['documents', membershipId] };
const meta = { topics: ['documents'] };

export const useDocumentsQuery = (membershipId) =>
  useQuery({
    queryKey: documentKeys.getList(membershipId),
    queryFn: () => fetchDocuments(membershipId),
    meta,
  });

export function useCreateDocumentMutation(membershipId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => createDocument(membershipId, body),
    meta,
    onSuccess: (document) => saveListItem(queryClient, documentKeys.getList(membershipId), document),
  });
}

export function useDeleteDocumentMutation(membershipId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteDocument,
    meta,
    onSuccess: (_data, documentId) =>
      removeListItem(queryClient, documentKeys.getList(membershipId), documentId),
  });
}
