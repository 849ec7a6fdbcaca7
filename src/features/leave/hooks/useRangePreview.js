import { useLeavePreviewQuery } from './leaveQueries';
import { useFormRange } from './useFormRange';

/** Previews the range in `form`. `isBlocked` says that the server would refuse it. */
export function useRangePreview(form, options) {
  const previewQuery = useLeavePreviewQuery({ ...options, ...useFormRange(form) });
  return { previewQuery, isBlocked: Boolean(previewQuery.data?.blocker) && !previewQuery.isPlaceholderData };
}
