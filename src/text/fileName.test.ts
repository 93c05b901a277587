import fc from 'fast-check';
import { createExportFileName } from './fileName';

function createName(topicTitle: string, recordingName = 'Take 1'): string {
  const createdAt = new Date(2026, 2, 9, 23, 59).getTime();
  return createExportFileName({
    topicTitle,
    recordingName,
    createdAt,
    format: 'm4a',
  });
}

test('scenario 10: the topic "R/L: why?" gives a valid, recognizable name', () => {
  expect(createName('R/L: why?')).toBe('R L why-Take 1-2026-03-09.m4a');
});

test.each([
  ['keeps other scripts and emoji', 'Погода 👩‍🏫', 'Погода 👩‍🏫'],
  ['is never hidden', '../.env', 'env'],
  ['replaces a title of illegal characters', '???', 'Topic'],
  ['keeps a title that alone is a Windows device name', 'CON', 'CON'],
  ['escapes a device name before a period', 'Con. law', '_Con. law'],
  ['removes line breaks and direction overrides', 'a\nb\u202ec', 'a bc'],
])('%s', (_, title, expected) => {
  expect(createName(title)).toBe(`${expected}-Take 1-2026-03-09.m4a`);
});

test('keeps a short take name whole beside a long title', () => {
  expect(createName('語'.repeat(80))).toMatch(
    /^語{77}-Take 1-2026-03-09\.m4a$/,
  );
});

test('shortens both parts when both are long', () => {
  expect(createName('🎤'.repeat(80), 'я'.repeat(200))).toMatch(
    /^🎤{30}-я{59}-2026-03-09\.m4a$/u,
  );
});

test('returns a valid name of at most 255 bytes for any input', () => {
  const codeUnit = fc.oneof(
    fc.constantFrom(...'./\\ :*"<\0', '\ud83c', '\udfa4'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const text = fc.string({ unit: codeUnit, maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(text, text, (title, recordingName) => {
      const name = createName(title, recordingName);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name).toMatch(
        /^(?![. ])[^/\\:*?"<>|\p{Cc}\p{Cs}]+-2026-03-09\.m4a$/u,
      );
    }),
    { seed: 1 },
  );
});
