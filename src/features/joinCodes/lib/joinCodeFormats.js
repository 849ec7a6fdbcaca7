import { formatDate } from '../../../lib/dateFormats';

/** `Expires Tue 19 Jan at 09:41` */
export function formatExpiry({ status, localExpiry }) {
  if (!localExpiry) return 'Never expires';
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(localExpiry.date)} at ${localExpiry.time}`;
}

/** `Staff at High Street` */
export const formatAccess = ({ roleName, branchName }) => `${roleName} at ${branchName}`;
