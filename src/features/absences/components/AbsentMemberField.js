import { getErrorMessage } from '../../../api/ApiError';
import { Banner, SelectField } from '../../../components';
import { useMembersQuery } from '../../members';
import { useProfile } from '../../session';

/** Sets a form's `membershipId` to someone for whom the user can record an absence. */
export function AbsentMemberField({ control }) {
  const { membership } = useProfile();
  const { data: members = [], error, refetch } = useMembersQuery();
  const options = members
    .filter(({ id }) => membership.isOwner || id !== membership.id)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <SelectField
        control={control}
        name="membershipId"
        label="Person"
        requiredMessage="Choose who is off."
        options={options}
      />
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel="Retry"
          onActionPress={() => refetch()}
        />
      )}
    </>
  );
}
