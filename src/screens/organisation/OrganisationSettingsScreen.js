import { getQueryStatus } from '../../components';
import {
  OrganisationSettingsForm,
  useOrganisationOptionsQuery,
  useOrganisationQuery,
} from '../../features/organisations';
import { FormFallbackScreen } from './FormFallbackScreen';

export function OrganisationSettingsScreen({ navigation }) {
  const organisationQuery = useOrganisationQuery();
  const optionsQuery = useOrganisationOptionsQuery();

  const blockingQuery = [organisationQuery, optionsQuery].find((query) => getQueryStatus(query) !== 'ready');
  if (blockingQuery) return <FormFallbackScreen title="Organisation" query={blockingQuery} />;
  return (
    <OrganisationSettingsForm
      organisation={organisationQuery.data}
      options={optionsQuery.data}
      onSaved={() => navigation.goBack()}
    />
  );
}
