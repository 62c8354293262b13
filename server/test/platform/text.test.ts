import { describe, expect, it } from 'vitest';

import { createNameSchema, createTextSchema } from '../../src/lib/text.js';

describe('createTextSchema', () => {
  const schema = createTextSchema({ max: 3 });

  it('counts code points, not UTF-16 code units', () => {
    expect(schema.safeParse('👍👍👍').success).toBe(true);
    expect(schema.safeParse('👍👍👍👍').success).toBe(false);
  });

  it('removes NUL and replaces a lone surrogate', () => {
    expect(schema.parse('a\0b\uD800')).toBe('ab\uFFFD');
  });

  it('refuses text that is empty once cleaned', () => {
    expect(schema.safeParse(' \0\n').success).toBe(false);
  });
});

describe('createNameSchema', () => {
  const schema = createNameSchema(80);

  it('collapses line breaks and repeated spaces', () => {
    expect(schema.parse(' Kit \r\n  Vance ')).toBe('Kit Vance');
  });

  it('refuses a name of only invisible characters', () => {
    expect(schema.safeParse('\u200B\u3164').success).toBe(false);
  });

  it('keeps the joiner inside an emoji sequence', () => {
    expect(schema.parse('👩\u200D💻')).toBe('👩\u200D💻');
  });
});
