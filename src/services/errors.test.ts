import { describeError, DISK_FULL_MESSAGE, UserError } from './errors';

test.each([
  new Error('write failed: No space left on device'),
  new Error('database or disk is full (code 13 SQLITE_FULL)'),
  Object.assign(new Error('Could not save'), {
    code: 'ENSCOCOAERRORDOMAIN640',
  }),
])('names the full disk for %s', error => {
  expect(describeError(error, 'Failed')).toContain(DISK_FULL_MESSAGE);
});

test('shows the message of a UserError, and hides a technical one', () => {
  expect(describeError(new UserError('No connection'), 'Failed')).toBe(
    'No connection',
  );
  expect(describeError(new Error('EBADF'), 'Failed')).toBe('Failed');
});
