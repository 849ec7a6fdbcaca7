import { useState } from 'react';
import { showToast } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { ResultSheet } from '../components/ResultSheet';

const SECTION_TITLES = {
  droppedChanges: 'Not changed',
  openedShifts: 'Left open',
  skippedShifts: 'Not added',
};

/** Reports a change to many shifts: in a toast, or in `sheet` when some shifts differ from what was requested. */
export function useResultSheet() {
  const [report, setReport] = useState(null);

  function showResult(title, result) {
    const sections = Object.entries(SECTION_TITLES)
      .map(([field, sectionTitle]) => ({ title: sectionTitle, notices: result[field] ?? [] }))
      .filter(({ notices }) => notices.length > 0);
    if (sections.length > 0) setReport({ title, sections });
    else showToast(title);
  }

  /** Reports the result of Copy last week or Apply pattern. */
  function showFillResult(result) {
    const isUnchanged = result.addedCount === 0 && result.skippedShifts.length === 0;
    showResult(
      isUnchanged
        ? 'Those shifts are already on the rota'
        : `${formatCount(result.addedCount, 'shift')} added`,
      result,
    );
  }

  return {
    showResult,
    showFillResult,
    sheet: report && <ResultSheet {...report} onClose={() => setReport(null)} />,
  };
}
