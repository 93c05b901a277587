import { createSnippet } from './snippet';

describe('createSnippet', () => {
  test('keeps the original spelling of the match, on one line', () => {
    expect(createSnippet('The\nCafé  opens', 'cafe')).toEqual({
      prefix: 'The ',
      match: 'Café',
      suffix: ' opens',
    });
  });

  test('starts at a word shortly before a late match', () => {
    const text = 'Thank you all for coming. This quarter we grew';

    expect(createSnippet(text, 'grew')?.prefix).toBe('…This quarter we ');
  });

  test('does not split a surrogate pair in text without spaces', () => {
    expect(createSnippet(`${'😀'.repeat(30)}xab`, 'ab')?.prefix).toBe(
      `…${'😀'.repeat(19)}x`,
    );
  });

  test('returns null without a match', () => {
    expect(createSnippet('Weather', 'warm')).toBeNull();
  });
});
