export { AccountDetailsSheet } from './components/AccountDetailsSheet';
export { ChangePasswordSheet } from './components/ChangePasswordSheet';
export { DeleteAccountSheet } from './components/DeleteAccountSheet';
export { ResetCodeSheet } from './components/ResetCodeSheet';
export { useResetPasswordMutation } from './hooks/accountMutations';
