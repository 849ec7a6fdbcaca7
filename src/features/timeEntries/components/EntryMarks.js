import { StatusLabel } from '../../../components';

/** The labels that say how an entry came to have its times. */
export function EntryMarks({ entry }) {
  return (
    <>
      {entry.originalTimes && <StatusLabel label="Amended" tone="violet" />}
      {entry.isManual && !entry.originalTimes && <StatusLabel label="Added" tone="violet" />}
      {entry.offline && <StatusLabel label="Offline" />}
    </>
  );
}
