import { StatusLabel } from '../../../components';

/** The labels for the source of an entry's times. */
export function EntryMarks({ entry }) {
  return (
    <>
      {entry.originalTimes && <StatusLabel label="Amended" tone="violet" />}
      {entry.isManual && !entry.originalTimes && <StatusLabel label="Added" tone="violet" />}
      {entry.offline && <StatusLabel label="Offline" />}
    </>
  );
}
