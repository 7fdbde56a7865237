import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { SharingServices } from '@/services/sharing';

export const sharing: SharingServices['sharing'] = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error(`clipboard rejected a text of length ${text.length}`);
  },

  async shareText(text) {
    try {
      await Share.share({ message: text });
    } catch (error) {
      // A browser reports a cancelled share as an AbortError; phones resolve.
      if ((error as Error).name !== 'AbortError') throw error;
    }
  },
};
