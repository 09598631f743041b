import { Platform, Share } from 'react-native';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareLink({ url, title }) {
    // Android ignores `url` and shares only `message`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url, title }, {
      subject: title,
    });
  },
};
