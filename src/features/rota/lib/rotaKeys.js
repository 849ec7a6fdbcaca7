export const ROTA_TOPICS = ['rota', 'organisation', 'members', 'absences', 'time'];

export const rotaKeys = {
  weeks: ['rota', 'week'],
  week: ({ branchId, weekStart }) => ['rota', 'week', { branchId, weekStart }],
  diff: (rotaWeekId) => ['rota', 'diff', rotaWeekId],
  shiftMoves: ['rota', 'shiftMoves'],
  shiftPreview: (values) => ['rota', 'shiftPreview', values],
  shiftSuggestions: (branchId) => ['rota', 'shiftSuggestions', branchId],
};
