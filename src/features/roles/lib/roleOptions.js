export const listGrantableRoleOptions = (roles) =>
  roles.filter((role) => role.canGrant).map(({ id, name }) => ({ value: id, label: name }));
