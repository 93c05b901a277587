import {
  buildExemplar,
  buildLibrary,
  buildRecording,
  buildSegment,
  buildTopicData,
} from '../../test/fixtures/plainLibrary';
import type { Library } from '../types/library';
import { locateItem, searchLibrary } from './search';

const take = buildRecording({
  name: 'Morning try',
  transcriptText: 'its lather warm',
  tagIds: ['hard'],
});
const attempt = buildRecording({ name: 'Attempt 1', transcriptText: 'lather' });
const exemplar = buildExemplar({ label: 'Teacher', transcriptText: 'sunny' });
const segment = buildSegment([attempt]);
const weather = buildTopicData({
  title: 'Weather',
  text: 'It’s rather\nwarm',
  ipa: 'ɪts ˈræðɚ wɔrm',
  recordings: [attempt, take],
  exemplars: [exemplar],
  segments: [segment],
});
const library: Library = {
  ...buildLibrary(
    weather,
    buildTopicData({
      title: 'Café',
      text: 'A warm (large) latte',
      tagIds: ['travel'],
    }),
  ),
  tags: [
    { id: 'hard', name: 'Difficult', color: 'pink' },
    { id: 'travel', name: 'Travel', color: 'blue' },
  ],
};

function listMatches(query: string, searchedLibrary = library) {
  return searchLibrary(searchedLibrary, query)?.groups.map(
    ({ topicData, items }) => [topicData.topic.title, ...items],
  );
}

describe('searchLibrary', () => {
  test.each([
    ['a title, ignoring case and accents', 'CAFE', [['Café']]],
    [
      'text across a line break and a curly apostrophe',
      "it's rather warm",
      [['Weather']],
    ],
    ['IPA as displayed, without its stress marks', '/ɪts ræð', [['Weather']]],
    ['a tag of a topic', 'trav', [['Café']]],
    ['a tag of a take', 'diffic', [['Weather', take]]],
    ['a take name', 'morning', [['Weather', take]]],
    [
      'the transcripts of takes and attempts',
      'lather',
      [['Weather', attempt, take]],
    ],
    ['an exemplar label', 'teacher', [['Weather', exemplar]]],
    ['an exemplar transcript', 'sunny', [['Weather', exemplar]]],
    ['regular expression syntax as plain text', '(large', [['Café']]],
    ['a query with surrounding spaces', '  latte ', [['Café']]],
  ])('matches %s', (_, query, expectedMatches) => {
    expect(listMatches(query)).toEqual(expectedMatches);
  });

  test('groups the matches by topic, in the order of the topics', () => {
    expect(listMatches('warm')).toEqual([['Weather', take], ['Café']]);
  });

  test.each(['', 'w', ' w ', '😀', 'ˈˌ'])(
    'returns null for the too short query %j',
    query => {
      expect(searchLibrary(library, query)).toBeNull();
    },
  );

  test.each(['try its', 'try\nits', "weather it's"])(
    'does not match %j across two fields',
    query => {
      expect(listMatches(query)).toEqual([]);
    },
  );

  test('matches the new name of a renamed tag', () => {
    listMatches('trip');
    const tags = [{ id: 'travel', name: 'Trips', color: 'blue' as const }];

    expect(listMatches('trip', { ...library, tags })).toEqual([['Café']]);
  });

  test('indexes only the changed topic again', () => {
    const getName = jest.fn(() => 'Take 1');
    const observedTake = Object.defineProperty(buildRecording(), 'name', {
      get: getName,
    });
    const unchangedTopic = buildTopicData({ recordings: [observedTake] });
    listMatches('evening', buildLibrary(weather, unchangedTopic));
    const renamedTake = { ...take, name: 'Evening try' };

    const matches = listMatches(
      'evening',
      buildLibrary({ ...weather, recordings: [renamedTake] }, unchangedTopic),
    );

    expect(matches).toEqual([['Weather', renamedTake]]);
    expect(getName).toHaveBeenCalledTimes(1);
  });
});

describe('locateItem', () => {
  test.each([
    ['recordings', take, take.id],
    ['exemplars', exemplar, exemplar.id],
    ['focus', attempt, attempt.id],
  ])(
    'returns the row that shows an item of the %s tab',
    (tab, item, itemId) => {
      expect(locateItem(weather, item)).toEqual({ tab, itemId });
    },
  );
});
