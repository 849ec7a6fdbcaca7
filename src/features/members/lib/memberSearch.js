// These letters have no Unicode decomposition, so removing the combining marks does not simplify them.
const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };

function normalizeSearchText(text) {
  const unmarkedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’]/g, '');
  return [...unmarkedText].map((character) => PLAIN_LETTERS[character] ?? character).join('');
}

/** Returns the members whose name, role or jobs contain every word of `searchText`, ignoring case and accents. */
export function searchMembers(members, searchText) {
  const words = normalizeSearchText(searchText).split(/[\s-]+/);
  return members.filter(({ name, roleName, roleLabels }) => {
    const memberText = normalizeSearchText([name, roleName, ...roleLabels].join(' '));
    return words.every((word) => memberText.includes(word));
  });
}
