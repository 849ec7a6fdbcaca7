import { Banner, ConfirmSheet, showToast } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { formatPayPeriod } from '../../payRules';
import {
  useLockPeriodMutation,
  usePayrollChecksQuery,
  useUnlockPeriodMutation,
} from '../hooks/payrollQueries';

export function LockSheet({ period, onClose }) {
  const lockMutation = useLockPeriodMutation();
  // The lock covers all branches, whichever one the screen shows.
  const checkCount = usePayrollChecksQuery({ date: period.endDate, branchId: null }).data?.totalCount;

  async function lockPeriod() {
    await lockMutation.mutateAsync(period);
    showToast('Pay period locked');
  }

  return (
    <ConfirmSheet
      title={`Lock ${formatPayPeriod(period)}?`}
      message="The figures become final at every branch, and nobody can change the hours or leave in them. A clock-in that arrives afterwards is paid in the next period."
      confirmLabel="Lock period"
      onConfirm={lockPeriod}
      onClose={onClose}
    >
      {checkCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(checkCount, 'thing')} still to check.`}
          message="You'd have to unlock the period to fix anything."
        />
      )}
    </ConfirmSheet>
  );
}

export function UnlockSheet({ period, onClose }) {
  const unlockMutation = useUnlockPeriodMutation();

  async function unlockPeriod() {
    await unlockMutation.mutateAsync(period);
    showToast('Pay period unlocked');
  }

  return (
    <ConfirmSheet
      isDestructive
      title={`Unlock ${formatPayPeriod(period)}?`}
      message="The figures are worked out again from today's contracts and overtime rules, so they may differ from what you paid. Your name and the time are recorded."
      confirmLabel="Unlock period"
      onConfirm={unlockPeriod}
      onClose={onClose}
    />
  );
}
