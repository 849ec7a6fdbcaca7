import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { profileQueryOptions } from '../lib/profileCache';

export const ProfileContext = createContext(null);

export const useProfileQuery = () => useQuery(profileQueryOptions);

/**
 * Returns the signed-in profile. It is loaded before any signed-in screen renders.
 *
 * @returns {import('../../../api/schema').components['schemas']['Profile']}
 */
export const useProfile = () => useContext(ProfileContext);

export function useHasPermission(permission) {
  return useProfile().membership?.permissions.includes(permission) ?? false;
}
