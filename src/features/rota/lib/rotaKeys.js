export const rotaKeys = {
  weeks: ['rota', 'week'],
  week: ({ branchId, weekStart }) => ['rota', 'week', { branchId, weekStart }],
  diff: (rotaWeekId) => ['rota', 'diff', rotaWeekId],
  shiftPreview: (values) => ['rota', 'shiftPreview', values],
  shiftSuggestions: (branchId) => ['rota', 'shiftSuggestions', branchId],
};
