import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  approveAmendment,
  fetchAmendment,
  fetchPendingAmendments,
  rejectAmendment,
  requestAmendment,
  withdrawAmendment,
} from '../api/amendmentRequests';
import {
  approveEntries,
  fetchAttendance,
  fetchEntry,
  fetchEntryDefaults,
  previewEntry,
  saveEntry,
  voidEntry,
} from '../api/timeEntryRequests';

// A member becomes late without any event, so the list is also polled.
const ATTENDANCE_POLL_INTERVAL_MS = 60_000;

const timeKeys = {
  getEntry: (entryId) => ['time', 'entry', entryId],
  getDefaults: (params) => ['time', 'defaults', params],
  getPreview: (typedTimes) => ['time', 'preview', typedTimes],
  getAmendment: (amendmentId) => ['time', 'amendment', amendmentId],
  getPendingAmendments: (params) => ['time', 'pendingAmendments', params],
  getAttendance: (branchId) => ['time', 'attendance', branchId],
};
const meta = { topics: ['time'] };

export const useEntryQuery = (entryId) =>
  useQuery({
    queryKey: timeKeys.getEntry(entryId),
    queryFn: () => fetchEntry(entryId),
    meta: { topics: ['time', 'payroll', 'rota'] },
  });

export const useEntryDefaultsQuery = (params) =>
  useQuery({
    queryKey: timeKeys.getDefaults(params),
    queryFn: () => fetchEntryDefaults(params),
    meta: { topics: ['members', 'organisation', 'rota'] },
  });

export const useEntryPreviewQuery = (typedTimes) =>
  useQuery({
    queryKey: timeKeys.getPreview(typedTimes),
    queryFn: () => previewEntry(typedTimes),
    placeholderData: keepPreviousData,
  });

export const useAmendmentQuery = (amendmentId) =>
  useQuery({
    queryKey: timeKeys.getAmendment(amendmentId),
    queryFn: () => fetchAmendment(amendmentId),
    meta,
  });

export const usePendingAmendmentsQuery = (params) =>
  useQuery({
    queryKey: timeKeys.getPendingAmendments(params),
    queryFn: () => fetchPendingAmendments(params),
    meta,
  });

export const useAttendanceQuery = (branchId) =>
  useQuery({
    queryKey: timeKeys.getAttendance(branchId),
    queryFn: () => fetchAttendance(branchId),
    refetchInterval: ATTENDANCE_POLL_INTERVAL_MS,
    meta: { topics: ['time', 'rota', 'absences', 'members'] },
  });

/** A mutation that stores the record in its response under `getQueryKey(record.id)`. */
function useRecordMutation(mutationFn, getQueryKey) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: (record) => queryClient.setQueryData(getQueryKey(record.id), record),
  });
}

export const useSaveEntryMutation = () => useRecordMutation(saveEntry, timeKeys.getEntry);

export const useVoidEntryMutation = () => useRecordMutation(voidEntry, timeKeys.getEntry);

export function useApproveEntriesMutation() {
  const queryClient = useQueryClient();
  const markApproved = (entry) =>
    entry && { ...entry, status: 'approved', needsReview: false, canApprove: false };
  return useMutation({
    mutationFn: approveEntries,
    meta,
    onSuccess: (_result, ids) =>
      ids.forEach((id) => queryClient.setQueryData(timeKeys.getEntry(id), markApproved)),
  });
}

export const useRequestAmendmentMutation = () => useRecordMutation(requestAmendment, timeKeys.getAmendment);

export const useApproveAmendmentMutation = () => useRecordMutation(approveAmendment, timeKeys.getAmendment);

export const useRejectAmendmentMutation = () => useRecordMutation(rejectAmendment, timeKeys.getAmendment);

export const useWithdrawAmendmentMutation = () => useMutation({ mutationFn: withdrawAmendment, meta });
