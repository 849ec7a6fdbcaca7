export const ROTA_TOPICS = ['rota', 'organisation', 'members', 'absences', 'time'];

export const rotaKeys = {
  weeks: ['rota', 'week'],
  getWeek: ({ branchId, weekStart }) => ['rota', 'week', { branchId, weekStart }],
  getDiff: (rotaWeekId) => ['rota', 'diff', rotaWeekId],
  shiftMoves: ['rota', 'shiftMoves'],
  getShiftPreview: (values) => ['rota', 'shiftPreview', values],
  getShiftSuggestions: (branchId) => ['rota', 'shiftSuggestions', branchId],
};
