import { createPersistedQueryOptions } from '../../../api/queryPersistence';
import { fetchProfile } from '../api/sessionRequests';

const sessionKeys = { profile: ['profile'] };

/** Changes whenever the data that the user may see changes: another membership, status, role or branches. */
function getAccessKey(profile) {
  const { id, status, permissions, branchIds } = profile?.membership ?? {};
  return [profile?.user.id, id, status, permissions, branchIds].join('|');
}

function removeInaccessibleQueries(queryClient, profile) {
  if (getAccessKey(profile) === getAccessKey(queryClient.getQueryData(sessionKeys.profile))) return;
  const predicate = ({ queryKey }) => queryKey[0] !== sessionKeys.profile[0];
  queryClient.removeQueries({ predicate, type: 'inactive' });
  queryClient.resetQueries({ predicate });
}

/** Stores a profile that a mutation returned, and erases the data of the previous membership. */
export function setCachedProfile(queryClient, profile) {
  queryClient.cancelQueries({ queryKey: sessionKeys.profile });
  removeInaccessibleQueries(queryClient, profile);
  queryClient.setQueryData(sessionKeys.profile, profile);
}

export const profileQueryOptions = {
  ...createPersistedQueryOptions(['profile', 'organisation']),
  queryKey: sessionKeys.profile,
  async queryFn({ client }) {
    const profile = await fetchProfile();
    removeInaccessibleQueries(client, profile);
    return profile;
  },
};
