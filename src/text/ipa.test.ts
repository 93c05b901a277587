import { transcribeToIpa } from './ipa';

test.each([
  ["It's rather warm", 'ɪts ˈræðɚ wɔrm'],
  ['It’s “RATHER” warm!', 'ɪts ˈræðɚ wɔrm'],
  ['today', 'təˈdeɪ'],
  ['explain', 'ɪkˈspleɪn'],
  ['understand', 'ˌʌndɚˈstænd'],
  ['computer', 'kəmˈpjutɚ'],
  ['around', 'əˈraʊnd'],
  ['good bird', 'ɡʊd bɝd'],
  ['21', 'ˈtwɛnti wʌn'],
  ['3rd', 'θɝd'],
  ['cat-free', 'kæt fri'],
  ['sloth’s', 'sloʊθs'],
  ["badge's", 'ˈbædʒɪz'],
  ["elbow's", 'ˈɛlˌboʊz'],
  ['B.B.C.', 'bi bi si'],
  ['Aalborg', 'ˈɔlbɔrɡ'],
  ['constructor', 'kənˈstrʌktɚ'],
  ['warm,\r\n\r\nwarm', 'wɔrm\n\nwɔrm'],
  ['', ''],
])('transcribes %j', (text, ipa) => {
  expect(transcribeToIpa(text)).toEqual({ ipa, unknownWords: [] });
});

test('lists an unknown word once and brackets it in its own spelling', () => {
  expect(transcribeToIpa('Blorfy, warm Blorfy’s Blorfy')).toEqual({
    ipa: '[Blorfy] wɔrm [Blorfy’s] [Blorfy]',
    unknownWords: ['Blorfy', 'Blorfy’s'],
  });
});

test('brackets only the unknown part of a hyphenated word', () => {
  expect(transcribeToIpa('blorf-free').ipa).toBe('[blorf] fri');
});

test('does not read Object.prototype', () => {
  expect(transcribeToIpa('__proto__ valueOf').ipa).toBe(
    `${transcribeToIpa('proto').ipa} [valueOf]`,
  );
});
