import { describe, expect, it } from 'vitest';
import { EMAIL_TEMPLATES } from '../../src/modules/core/emails/templates/index.js';

describe('email templates', () => {
  it.each(Object.entries(EMAIL_TEMPLATES))(
    '%s has the same texts in both languages',
    (_type, { en, fr }) => {
      expect(Object.keys(en)).toEqual(expect.arrayContaining(['subject', 'message']));
      expect(Object.keys(fr)).toEqual(Object.keys(en));
    },
  );
});
