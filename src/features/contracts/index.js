export { MemberContracts } from './components/MemberContracts';
