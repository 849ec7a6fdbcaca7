export const coverKeys = {
  getRules: (branchId) => ['cover', 'rules', branchId],
  getShortfalls: (branchId, weekStart) => ['cover', 'shortfalls', branchId, weekStart],
  getGaps: (branchId, date) => ['cover', 'gaps', branchId, date],
  getSearch: (target) => ['cover', 'search', target],
};
