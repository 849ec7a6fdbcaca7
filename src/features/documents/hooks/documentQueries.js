import { useMutation, useQuery } from '@tanstack/react-query';
import { createDocument, deleteDocument, fetchDocuments } from '../api/documentRequests';

const documentKeys = { list: (membershipId) => ['documents', membershipId] };
const meta = { topics: ['documents'] };

export const useDocumentsQuery = (membershipId) =>
  useQuery({ queryKey: documentKeys.list(membershipId), queryFn: () => fetchDocuments(membershipId), meta });

export const useCreateDocumentMutation = (membershipId) =>
  useMutation({ mutationFn: (body) => createDocument(membershipId, body), meta });

export const useDeleteDocumentMutation = () => useMutation({ mutationFn: deleteDocument, meta });
