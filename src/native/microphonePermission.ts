import { AudioManager } from 'react-native-audio-api';

let pendingRequest: Promise<string> | null = null;

export function isPermissionPromptOpen(): boolean {
  return pendingRequest !== null;
}

export async function requestMicrophonePermission(): Promise<boolean> {
  // On Android a request pauses the activity even when it shows no prompt.
  if ((await AudioManager.checkRecordingPermissions()) === 'Granted') {
    return true;
  }
  // Android keeps one permission listener, so a second request would strand the first.
  pendingRequest ??= AudioManager.requestRecordingPermissions().finally(() => {
    pendingRequest = null;
  });
  return (await pendingRequest) === 'Granted';
}
