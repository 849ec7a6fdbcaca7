export const coverKeys = {
  rules: (branchId) => ['cover', 'rules', branchId],
  shortfalls: (branchId, weekStart) => ['cover', 'shortfalls', branchId, weekStart],
  gaps: (branchId, date) => ['cover', 'gaps', branchId, date],
  search: (target) => ['cover', 'search', target],
};
