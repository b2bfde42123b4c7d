import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareOutcome, SharingPort } from '../../application/ports/SharingPort';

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
  async shareText(text): Promise<ShareOutcome> {
    await Share.share({ message: text });
    return 'shared';
  },

  async shareCsv(fileName, csv): Promise<ShareOutcome> {
    await shareAsync(writeTemporaryFile(fileName, csv, 'utf8'), {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
    return 'shared';
  },

  async shareImage(fileName, view): Promise<ShareOutcome> {
    const image = await captureRef(view as View, { format: 'png', result: 'base64' });
    await shareAsync(writeTemporaryFile(fileName, image, 'base64'), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
    return 'shared';
  },
};
