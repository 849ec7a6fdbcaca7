export { CodeCard } from './components/CodeCard';
export { CodeField } from './components/CodeField';
export { IssueCodeSheet } from './components/IssueCodeSheet';
export { ShareCodeButtons } from './components/ShareCodeButtons';
export { extractCode, formatCode } from './lib/codeFormats';
