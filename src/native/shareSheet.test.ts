import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false };
  }),
}));

test('dismissing the sheet is not an error', async () => {
  await expect(
    shareSheet.shareFile('/cache/take.m4a', 'audio/mp4'),
  ).resolves.toBe('dismissed');
});

test('percent-encodes the file name in the URL', async () => {
  await shareSheet.shareFile('/cache/Take #1 100%.m4a', 'audio/mp4');
  expect(jest.mocked(Share.open).mock.lastCall?.[0]).toMatchObject({
    url: 'file:///cache/Take%20%231%20100%25.m4a',
    type: 'audio/mp4',
  });
});
