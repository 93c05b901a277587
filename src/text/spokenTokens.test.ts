import { getSpokenTokens } from './spokenTokens';

test.each([
  ['0', 'zero'],
  ['1,250', 'one thousand two hundred fifty'],
  ['22nd', 'twenty second'],
  ['3.05', 'three point zero five'],
  ['1905', 'nineteen oh five'],
  ['2005', 'two thousand five'],
  ['1990s', 'nineteen nineties'],
  ['3:30', 'three thirty'],
  ['$1', 'one dollar'],
  ['£2.50', 'two pounds fifty'],
  ['50%', 'fifty percent'],
  ['007', 'zero zero seven'],
  ['5-star', 'five star'],
  ['U.S.', 'us'],
  ['constructor', 'constructor'],
])('reads %s as %s', (word, expected) => {
  expect(getSpokenTokens(word).join(' ')).toBe(expected);
});

test('reads a number above the safe integer range digit by digit', () => {
  expect(getSpokenTokens('9'.repeat(20))).toEqual(Array(20).fill('nine'));
});
