import { Banner } from '../../../components';
import { needsCover } from '../lib/shiftStates';

/** Shows the status of a stored shift. `isStale` means that it has changed since the form was filled. */
export function ShiftStatusBanner({ shift, isStale, canLeave, onReload, onFindCover }) {
  if (isStale) {
    return (
      <Banner
        tone="warning"
        message="This shift has changed since you opened it."
        actionLabel="Show latest"
        onActionPress={onReload}
      />
    );
  }
  if (!shift.canReassign) {
    return <Banner message="Someone has clocked in for this shift, so it can't be moved or deleted." />;
  }
  if (!needsCover(shift)) return null;
  return (
    <Banner
      tone="danger"
      message={shift.isAssigneeAway ? 'The person on this shift is away.' : 'Nobody is on this shift yet.'}
      actionLabel={canLeave && 'Find cover'}
      onActionPress={onFindCover}
    />
  );
}
