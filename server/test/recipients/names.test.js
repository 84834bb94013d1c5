import { describe, expect, it } from 'vitest';
import { normalizeRecipientName } from '../../src/modules/sending/recipients/names.js';

describe('normalizeRecipientName', () => {
  it.each([
    'N’Guessan Kouamé-Traoré',
    "Ng'ang'a",
    'N´Guessan',
    'Amina',
    'Hillside School #2',
    'St. Mary’s School & College',
  ])('accepts %j unchanged', (name) => {
    expect(normalizeRecipientName(name)).toBe(name);
  });

  it('removes extra spaces and invisible characters', () => {
    expect(normalizeRecipientName(' \u200eGrace \u00a0Wanjiru\n')).toBe('Grace Wanjiru');
  });

  it.each(['<b>x</b>', '=1+1', '-Grace', '0712345678', ' '])('refuses %j', (name) => {
    expect(() => normalizeRecipientName(name)).toThrow(
      expect.objectContaining({ code: 'invalid_recipient_name' }),
    );
  });
});
