import { splitWords } from './tokens';

test.each([
  [
    '“It’s rather warm,” (she said).',
    ['It’s', 'rather', 'warm', 'she', 'said'],
  ],
  ["'mother-in-law's'", ["mother-in-law's"]],
  ['yes—no--maybe – and/or', ['yes', 'no', 'maybe', 'and', 'or']],
  [
    '3.5, 1,000 or 1,2 at 3:30.',
    ['3.5', '1,000', 'or', '1', '2', 'at', '3:30'],
  ],
  ['the U.S. at 9 a.m.', ['the', 'U.S.', 'at', '9', 'a.m.']],
  ['$5 & 50% of R&D', ['$5', '&', '50%', 'of', 'R&D']],
  ['wait...what?No', ['wait', 'what', 'No']],
  ['nai\u0308ve ra\u00adther\nwarm', ['nai\u0308ve', 'rather', 'warm']],
  [' ?! — 🎤 ', []],
])('splits %j', (text, expected) => {
  expect(splitWords(text)).toEqual(expected);
});
