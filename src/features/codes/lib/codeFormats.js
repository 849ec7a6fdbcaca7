export const CODE_LENGTH = 8;

/** `K7QM-2XPD` */
export const formatCode = (code) => `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;

/** Reads a code from typed or pasted text, which can be a whole invitation with its link. */
export function extractCode(text) {
  const candidate = text.match(/code=(\w+)/)?.[1] ?? text;
  return candidate
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase()
    .slice(0, CODE_LENGTH);
}
