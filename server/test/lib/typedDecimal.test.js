import { describe, expect, it } from 'vitest';
import { parseTypedDecimal } from '../../src/lib/typedDecimal.js';

describe('parseTypedDecimal', () => {
  it.each([
    ['£12.50', 12.5],
    ['12,50', 12.5],
    ['12,50 €', 12.5],
    ['1,200.00', 1200],
    ['1.200,50', 1200.5],
    ['1\u00a0200', 1200],
    [' 37.5 ', 37.5],
    ['.5', 0.5],
    ['12.', 12],
    ['−2', -2],
    ['+3', 3],
    ['１２．５', 12.5],
  ])('parses %j as %d', (typedText, expectedValue) => {
    expect(parseTypedDecimal(typedText)).toEqual({ value: expectedValue });
  });

  it.each(['1,200', '1.200'])('rejects the ambiguous %j', (typedText) => {
    expect(parseTypedDecimal(typedText).error).toContain('could be read two ways');
  });

  it.each(['', 'ten', '1.2.3', '12,34,56', '1e3', '37:30'])('rejects %j', (typedText) => {
    expect(parseTypedDecimal(typedText)).toEqual({ error: 'Enter a number, like 12.5.' });
  });
});
