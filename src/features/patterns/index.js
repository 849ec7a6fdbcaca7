export { ApplyPatternSheet } from './components/ApplyPatternSheet';
export { NoPatterns } from './components/NoPatterns';
export { PatternForm } from './components/PatternForm';
export { PatternPickerSheet } from './components/PatternPickerSheet';
export { PatternRow } from './components/PatternRow';
export { SaveWeekAsPatternSheet } from './components/SaveWeekAsPatternSheet';
export { usePatternQuery, usePatternsQuery } from './hooks/patternQueries';
