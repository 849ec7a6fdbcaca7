import { Button } from '../../../components';
import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';
import { SwapShiftRow } from './SwapShiftRow';

export function OpenShiftRow({ shift, onClaim }) {
  return (
    <SwapShiftRow
      shift={shift}
      subtitle={joinDetails(shift.isOffered && 'Offered to you', shift.label, shift.branchName)}
      action={
        <Button
          isCompact
          variant="tinted"
          label="Claim"
          aria-label={`Claim ${formatDate(shift.date)}, ${formatTimeRange(shift)}`}
          onPress={() => onClaim(shift)}
        />
      }
    />
  );
}
