export default { getHealth: { buildRequest: () => ({}) } };
