import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { GetStartedScreen } from './GetStartedScreen';
import { InvitationScreen } from './InvitationScreen';
import { JoinCodesScreen } from './JoinCodesScreen';
import { JoinScreen } from './JoinScreen';
import { NewRoleScreen } from './NewRoleScreen';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen';
import { RoleScreen } from './RoleScreen';
import { RolesScreen } from './RolesScreen';

const stages = ['noMembership', 'pending', 'active'];
const anyPermission = ['org.admin'];

export const organisationRoutes = [
  { name: 'GetStarted', path: 'get-started', component: GetStartedScreen, stages: ['noMembership'] },
  { name: 'CreateOrganisation', path: 'organisations/new', component: CreateOrganisationScreen, stages },
  { name: 'Join', path: 'join', component: JoinScreen, stages },
  { name: 'Invitation', path: 'join', component: InvitationScreen, stages: ['signedOut'] },
  {
    name: 'OrganisationSettings',
    path: 'organisation',
    component: OrganisationSettingsScreen,
    anyPermission,
  },
  { name: 'JoinCodes', path: 'join-codes', component: JoinCodesScreen, anyPermission },
  { name: 'Roles', path: 'roles', component: RolesScreen, anyPermission },
  { name: 'NewRole', path: 'roles/new', component: NewRoleScreen, anyPermission },
  { name: 'Role', path: 'roles/:id', component: RoleScreen, anyPermission },
];
