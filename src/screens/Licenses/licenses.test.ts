import { entries, paragraphs } from '../../../assets/licenses/licenses.json';
import notices from '../../../assets/licenses/notices.json';
import { dependencies } from '../../../package.json';

describe('licenses.json, which scripts/generateLicenses.ts writes', () => {
  const listedNames = entries.map(({ name }) => name);

  test('lists every third-party dependency and every notice', () => {
    const expectedNames = [
      ...Object.entries(dependencies)
        .filter(([, version]) => !version.startsWith('file:'))
        .map(([name]) => name),
      ...notices.map(({ name }) => name),
    ];

    expect(expectedNames.filter(name => !listedNames.includes(name))).toEqual(
      [],
    );
  });

  test('has a license name and a text for every entry', () => {
    const incompleteEntries = entries.filter(
      ({ license, paragraphIndexes }) =>
        !license ||
        paragraphIndexes.length === 0 ||
        !paragraphIndexes.every(index => paragraphs[index]),
    );

    expect(incompleteEntries).toEqual([]);
  });
});
