import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { Button, ButtonRow } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { ExportButton } from '../../exports';
import { formatPayPeriod } from '../../payRules';
import { getPayrollExportSource } from '../api/payrollRequests';
import { LockSheet, UnlockSheet } from './LockSheets';

function getExportWarning(period, checkCount) {
  if (checkCount > 0)
    return `${formatCount(checkCount, 'thing')} still to check, so these figures may change.`;
  return period.hasEnded ? null : "This period isn't over yet, so these figures may change.";
}

/** `branch` is null for all branches. */
export function PayrollActions({ summary, branch, checkCount }) {
  const [openSheet, setOpenSheet] = useState(null);
  const { period, branchNames, members, canLock, canUnlock } = summary;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ButtonRow>
        {canLock && (
          <Button variant="secondary" icon={Lock} label="Lock" onPress={() => setOpenSheet('lock')} />
        )}
        {canUnlock && (
          <Button variant="secondary" icon={LockOpen} label="Unlock" onPress={() => setOpenSheet('unlock')} />
        )}
        {members.length > 0 && (
          <ExportButton
            isPrimary
            title="Export payroll"
            subtitle={joinDetails(
              formatPayPeriod(period),
              branchNames.length > 1 ? 'All branches' : branchNames[0],
            )}
            source={getPayrollExportSource(period, branch)}
            warning={getExportWarning(period, checkCount)}
          />
        )}
      </ButtonRow>
      {openSheet === 'lock' && <LockSheet period={period} onClose={closeSheet} />}
      {openSheet === 'unlock' && <UnlockSheet period={period} onClose={closeSheet} />}
    </>
  );
}
