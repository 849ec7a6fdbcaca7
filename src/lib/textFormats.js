export const getFirstName = (name) => name.split(' ')[0];

/** `Tom, Amara and Leah`. Hermes has no `Intl.ListFormat`. */
export const formatList = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');

/** `Pharmacist · High Street`, leaving out empty parts. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
