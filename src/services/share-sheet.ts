import { Share } from 'react-native';

/** The system's sheet for sending content to another app. Dismissing it is not an error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export const deviceShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
