import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef, type CaptureOptions } from 'react-native-view-shot';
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

async function shareCapture(
  fileName: string,
  view: View,
  options?: CaptureOptions,
): Promise<ShareOutcome> {
  const image = await captureRef(view, { format: 'png', result: 'base64', ...options });
  await shareAsync(writeTemporaryFile(fileName, image, 'base64'), {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
  return 'shared';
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

  async shareCalendarFile(fileName, content): Promise<ShareOutcome> {
    await shareAsync(writeTemporaryFile(fileName, content, 'utf8'), {
      mimeType: 'text/calendar',
      UTI: 'com.apple.ical.ics',
    });
    return 'shared';
  },

  shareImage: (fileName, view) => shareCapture(fileName, view as View),

  // For a large view, iOS's default of `drawViewHierarchyInRect` reports success with a blank image.
  shareLargeImage: (fileName, view) =>
    shareCapture(fileName, view as View, { useRenderInContext: true }),
};
