const COORDINATE_FORMAT = /^(?<sign>[+\-−–])?\s*(?<degrees>\d+(?:[.,]\d+)?)\s*°?\s*(?<hemisphere>[NSEW])?,?$/;

/**
 * Parses decimal degrees as typed or pasted from a map: `51.5072`, `51,5072`, `0.1276° W`.
 *
 * @param {string} typedText
 * @param {'NS' | 'EW'} hemispheres The positive and the negative hemisphere of the axis.
 * @returns {number | null} Null for blank text; NaN for text that is not a coordinate on this axis.
 */
export function parseCoordinate(typedText, hemispheres) {
  const text = typedText.trim().toUpperCase();
  if (text === '') return null;

  const match = text.match(COORDINATE_FORMAT);
  if (!match) return NaN;
  const { sign = '+', degrees, hemisphere } = match.groups;
  if (hemisphere && !hemispheres.includes(hemisphere)) return NaN;

  const magnitude = Number(degrees.replace(',', '.'));
  return sign !== '+' || hemisphere === hemispheres[1] ? -magnitude : magnitude;
}
