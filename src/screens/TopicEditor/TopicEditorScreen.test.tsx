import { screen, within } from '@testing-library/react-native';
import { openTopic } from '../../../test/support/openTopic';
import { press, renderApp, typeText } from '../../../test/support/renderApp';
import { addExemplar } from '../../../test/support/seedLibrary';

async function openEditor() {
  const devices = await renderApp();
  await press('Add a topic');
  return devices;
}

test('names each empty required field on Save', async () => {
  await openEditor();
  await press('Save');
  expect(screen.getByText('Enter a title')).toBeVisible();
  expect(screen.getByText('Enter the text you want to practice')).toBeVisible();
});

test('keeps pasted text over the limit and says that it is too long', async () => {
  await openEditor();
  await typeText('Practice text', 'a'.repeat(2001));
  expect(screen.getByText('Use at most 2,000 characters')).toBeVisible();
  expect(screen.getByText('2,001 / 2,000')).toBeVisible();
});

test('keeps typed text when the learner declines to discard it', async () => {
  await openEditor();
  await typeText('Title', 'Weather');
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByDisplayValue('Weather')).toBeVisible();
});

test('keeps typed text and names the cause when the save fails', async () => {
  const { keyValueStore } = await openEditor();
  keyValueStore.setMany = () => Promise.reject(new Error('SQLITE_FULL'));
  await typeText('Title', 'Weather');
  await typeText('Practice text', 'Warm');
  await press('Save');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Weather')).toBeVisible();
});

test('fills the IPA from the practice text', async () => {
  await openEditor();
  await typeText('Practice text', "It's rather warm");
  await press('Fill from text');
  expect(screen.getByLabelText('IPA')).toHaveDisplayValue('ɪts ˈræðɚ wɔrm');
});

test('updates filled IPA when the practice text changes', async () => {
  await openEditor();
  await typeText('Practice text', "It's rather warm");
  await press('Fill from text');
  await typeText('Practice text', "It's warm");
  expect(screen.getByLabelText('IPA')).toHaveDisplayValue('ɪts wɔrm');
});

test('keeps edited IPA when the practice text changes', async () => {
  await openEditor();
  await typeText('Practice text', "It's rather warm");
  await press('Fill from text');
  await typeText('IPA', 'ɪts ˈrɑːðə wɔːm');
  await typeText('Practice text', "It's warm");
  expect(screen.getByLabelText('IPA')).toHaveDisplayValue('ɪts ˈrɑːðə wɔːm');
});

test('points out a word that the lexicon lacks', async () => {
  await openEditor();
  await typeText('Practice text', 'A warm zorblax');
  await press('Fill from text');
  expect(screen.getByText(/Not in the dictionary: zorblax/)).toBeVisible();
});

test('inserts IPA keys in the order of the taps', async () => {
  await openEditor();
  await press(/^Insert ð/);
  await press(/^Insert ə/);
  expect(screen.getByLabelText('IPA')).toHaveDisplayValue('ðə');
});

test('regenerates a generated exemplar after its text is edited', async () => {
  const { tts } = await openTopic(addExemplar);
  await press('Topic options');
  await press('Edit topic');
  await typeText('Practice text', "It's rather cold");
  await press('Save');
  await press('Regenerate');
  await screen.findByText('Regenerated 1 exemplar');
  expect(tts.requests).toMatchObject([{ text: "It's rather cold" }]);
});

test('saves a tag name that was typed but not added', async () => {
  await openTopic();
  await press('Topic options');
  await press('Edit topic');
  await press('New tag');
  await typeText('Tag name', 'Work');
  await press('Save');
  await press('Back');
  const card = screen.getByRole('button', { name: /^Weather, / });
  expect(within(card).getByText('Work')).toBeVisible();
});
