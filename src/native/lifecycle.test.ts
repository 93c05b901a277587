import '../../test/native/mockLibraries';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { lifecycle } from './lifecycle';
import { requestMicrophonePermission } from './microphonePermission';
import { AudioManager } from '../../test/native/mockAudioApi';

function subscribe() {
  const states: string[] = [];
  lifecycle.subscribe(state => states.push(state));
  const [[, handleChange]] = jest.mocked(AppState.addEventListener).mock.calls;
  const emit = (...statuses: AppStateStatus[]) =>
    statuses.forEach(handleChange);
  return { states, emit };
}

test('reports leaving the app and returning once each', () => {
  const { states, emit } = subscribe();
  emit('inactive', 'background', 'active');
  expect(states).toEqual(['background', 'foreground']);
});

test('ignores a system prompt on iOS', () => {
  const { states, emit } = subscribe();
  emit('inactive', 'active');
  expect(states).toEqual([]);
});

test('ignores the permission prompt on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { states, emit } = subscribe();
  AudioManager.checkRecordingPermissions.mockResolvedValueOnce('Undetermined');
  AudioManager.requestRecordingPermissions.mockImplementationOnce(async () => {
    await Promise.resolve();
    emit('background');
    return 'Granted';
  });
  await requestMicrophonePermission();
  emit('active');
  expect(states).toEqual([]);
});
