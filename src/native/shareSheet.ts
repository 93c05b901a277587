import Share from 'react-native-share';
import type { ShareSheet } from '../types/fileDevices';
import { toFileUrl } from './fileUrl';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    const result = await Share.open({
      url: toFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
    return result.success ? 'shared' : 'dismissed';
  },
};
