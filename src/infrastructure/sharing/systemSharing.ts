import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareConfirmation, SharingPort } from '../../application/ports/SharingPort';

/** The receiving app reads the file later, so it stays until the system clears its cache. */
function writeTemporaryFile(
  fileName: string,
  content: string,
  encoding: 'utf8' | 'base64',
): string {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

/** Shares through the phone's own share sheet. */
export const systemSharing: SharingPort = {
  async shareText(text): Promise<ShareConfirmation> {
    await Share.share({ message: text });
    return null;
  },

  async shareCsv(fileName, csv): Promise<ShareConfirmation> {
    await shareAsync(writeTemporaryFile(fileName, csv, 'utf8'), {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
    return null;
  },

  async shareImage(fileName, view): Promise<ShareConfirmation> {
    const image = await captureRef(view, { format: 'png', result: 'base64' });
    await shareAsync(writeTemporaryFile(fileName, image, 'base64'), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
    return null;
  },
};
