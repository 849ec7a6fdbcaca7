import { AccountScreen } from './AccountScreen';
import { OrganisationsScreen } from './OrganisationsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

const MEMBER_STAGES = ['pending', 'active'];
const SIGNED_IN_STAGES = ['noMembership', ...MEMBER_STAGES];

export const accountRoutes = [
  { name: 'Account', path: 'account', component: AccountScreen, stages: SIGNED_IN_STAGES },
  { name: 'Organisations', path: 'organisations', component: OrganisationsScreen, stages: MEMBER_STAGES },
  { name: 'Privacy', path: 'privacy', component: PrivacyScreen, stages: ['signedOut', ...SIGNED_IN_STAGES] },
  { name: 'ResetPassword', path: 'reset-password', component: ResetPasswordScreen, stages: ['signedOut'] },
];
