export { AddOrganisationRows } from './components/AddOrganisationRows';
export { LeaveOrganisationControl } from './components/LeaveOrganisationControl';
export { MembershipList } from './components/MembershipList';
export { NewOrganisationForm } from './components/NewOrganisationForm';
export { OrganisationSettingsForm } from './components/OrganisationSettingsForm';
export { useMembershipChangeMutation } from './hooks/membershipMutations';
export { useOrganisationOptionsQuery, useOrganisationQuery } from './hooks/organisationQueries';
