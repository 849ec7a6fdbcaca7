export { JoinCodeRow } from './components/JoinCodeRow';
export { NewJoinCodeSheet } from './components/NewJoinCodeSheet';
export { PersonalCodeSheet } from './components/PersonalCodeSheet';
export { SharedCodeSheet } from './components/SharedCodeSheet';
export { useJoinCodesQuery, useJoinOrganisationMutation } from './hooks/joinCodeQueries';
export { useJoinLink } from './hooks/useJoinLink';
export { deferJoinCode } from './lib/deferredJoinCode';
