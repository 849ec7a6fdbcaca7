import { getQueryStatus } from '../../components';
import { NewOrganisationForm, useOrganisationOptionsQuery } from '../../features/organisations';
import { FormFallbackScreen } from './FormFallbackScreen';

export function CreateOrganisationScreen() {
  const optionsQuery = useOrganisationOptionsQuery();

  if (getQueryStatus(optionsQuery) !== 'ready')
    return <FormFallbackScreen title="Create organisation" query={optionsQuery} />;
  return <NewOrganisationForm options={optionsQuery.data} />;
}
