export { MemberDocuments } from './components/MemberDocuments';
