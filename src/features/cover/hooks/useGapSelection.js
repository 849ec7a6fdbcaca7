import { useState } from 'react';
import { toCoverTarget } from '../lib/coverTarget';
import { useCoverSearchQuery, useGapsQuery } from './coverQueries';

/**
 * Searches for cover for `shiftId`, or for one of the gaps of `branchId` on `date`: `gapId`, or else the first.
 * `setTarget` keeps the search on a shift whose times were edited, or that is no longer a gap.
 */
export function useGapSelection({ shiftId, branchId, date, gapId }) {
  const gapsQuery = useGapsQuery({ branchId, date, isEnabled: !shiftId });
  const [selection, setSelection] = useState({ gapId, target: shiftId && { shiftId } });
  const gaps = gapsQuery.data ?? [];
  const selectedGap =
    gaps.find(({ id }) => id === selection.gapId) ?? (selection.target ? undefined : gaps[0]);
  const target = selection.target ?? (selectedGap && toCoverTarget(selectedGap));

  return {
    gapsQuery,
    searchQuery: useCoverSearchQuery(target),
    hasTarget: Boolean(target),
    setTarget: (newTarget) =>
      setSelection({ gapId: newTarget.shiftId ?? selectedGap?.id, target: newTarget }),
    pickerProps: { gaps, value: selectedGap?.id, onChange: (id) => setSelection({ gapId: id }) },
  };
}
