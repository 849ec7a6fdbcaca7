export { DueTasks } from './components/DueTasks';
export { LatestAnnouncement } from './components/LatestAnnouncement';
export { NextShiftHero } from './components/NextShiftHero';
export { OwnShiftWeeks } from './components/OwnShiftWeeks';
export { SetupChecklist } from './components/SetupChecklist';
export { ShiftColleagues } from './components/ShiftColleagues';
export { ShiftSummary } from './components/ShiftSummary';
export { SummaryTiles } from './components/SummaryTiles';
export { useMyWeekQuery, useShiftDetailQuery } from './hooks/myWeekQueries';
