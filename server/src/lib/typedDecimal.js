const CURRENCY_SYMBOL = /^[£€$]\s*|\s*[£€$]$/;
const SIGN = /^[+\-−–]\s*/;

// `1,200` and `1.200` are each 1200 in one locale and 1.2 in another.
const AMBIGUOUS_FORMAT = /^[1-9]\d{0,2}[.,]\d{3}$/;

const NUMBER_FORMATS = [
  /^(?<integer>\d+)[.,]?$/,
  /^(?<integer>\d*)[.,](?<fraction>\d+)$/,
  /^(?<integer>\d{1,3}(?:[, ]\d{3})+)(?:\.(?<fraction>\d+))?$/,
  /^(?<integer>\d{1,3}(?:[. ]\d{3})+),(?<fraction>\d+)$/,
];

/**
 * Parses a number as people type it: `£12.50`, `12,50`, `1,200.00`, ` 37.5 `, `-2`.
 *
 * @returns {{ value: number } | { error: string }} `error` is text for the user.
 */
export function parseTypedDecimal(typedText) {
  const text = typedText.normalize('NFKC').trim();
  const digits = text.replace(SIGN, '').replace(CURRENCY_SYMBOL, '');

  if (AMBIGUOUS_FORMAT.test(digits)) {
    return {
      error: `${digits} could be read two ways. Type ${digits.replace(/[.,]/, '')}, or use two decimal places.`,
    };
  }
  const match = NUMBER_FORMATS.map((format) => digits.match(format)).find(Boolean);
  if (!match) return { error: 'Enter a number, like 12.5.' };

  const { integer, fraction = '0' } = match.groups;
  const magnitude = Number(`${integer.replace(/\D/g, '')}.${fraction}`);
  const isNegative = SIGN.test(text) && !text.startsWith('+');
  return { value: isNegative ? -magnitude : magnitude };
}
