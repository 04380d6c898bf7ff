import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** The system's sheet for sending content to another app. Dismissing it is not an error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
}

export const deviceShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsvFile(fileName, content) {
    // The file stays, because on Android the other app reads it after the sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
