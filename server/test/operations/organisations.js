import { buildNewOrganisationBody, buildOrganisationBody } from '../factories/organisations.js';
import { OWN_ORGANISATION_STATUSES } from '../support/expectedStatuses.js';

export default {
  getOrganisationOptions: { buildRequest: () => ({ query: { deviceTimezone: 'Europe/Dublin' } }) },
  createOrganisation: { buildRequest: () => ({ body: buildNewOrganisationBody() }) },
  getOrganisation: { ...OWN_ORGANISATION_STATUSES, buildRequest: () => ({}) },
  updateOrganisation: {
    ...OWN_ORGANISATION_STATUSES,
    buildRequest: () => ({ body: buildOrganisationBody() }),
  },
};
