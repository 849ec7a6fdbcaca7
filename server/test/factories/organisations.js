export function buildOrganisationBody(overrides) {
  return {
    name: 'Harbour Café',
    timezone: 'Europe/London',
    holidayRegion: 'scotland',
    leaveYearStartMonth: 4,
    currency: 'GBP',
    ...overrides,
  };
}

export function buildNewOrganisationBody(overrides) {
  return buildOrganisationBody({ branch: { name: 'Quayside' }, ...overrides });
}
