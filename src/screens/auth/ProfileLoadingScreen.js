import { Button, ListPlaceholder, Placeholder, QueryFallback, Screen } from '../../components';
import { useSignOutMutation } from '../../features/session';

/** Shown when the phone has tokens but no cached profile. */
export function ProfileLoadingScreen({ profileQuery }) {
  const signOutMutation = useSignOutMutation();

  return (
    <Screen
      footer={
        profileQuery.isError && (
          <Button variant="text" label="Sign out" onPress={() => signOutMutation.mutate()} />
        )
      }
    >
      <QueryFallback
        query={profileQuery}
        placeholder={
          <>
            <Placeholder width="55%" height={50} />
            <Placeholder height={188} />
            <ListPlaceholder />
          </>
        }
      />
    </Screen>
  );
}
