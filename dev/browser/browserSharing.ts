import type {
  ShareOutcome,
  SharingPort,
  ViewHandle,
} from '../../src/application/ports/SharingPort';

const IMAGE_PIXEL_RATIO = 3;

function downloadFile(fileName: string, content: Blob): ShareOutcome {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'downloaded';
}

async function downloadImage(
  fileName: string,
  view: ViewHandle,
  pixelRatio: number,
): Promise<ShareOutcome> {
  const { toBlob } = await import('html-to-image');
  // In react-native-web, a view's ref is its DOM element.
  const image = await toBlob(view as HTMLElement, { pixelRatio });
  if (!image) throw new Error(`Rendering ${fileName} produced no image`);
  return downloadFile(fileName, image);
}

/** Stands in for the phone's share sheet: text goes to the clipboard, and files are downloaded. */
export const browserSharing: SharingPort = {
  async shareText(text): Promise<ShareOutcome> {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async shareCsv(fileName, csv): Promise<ShareOutcome> {
    return downloadFile(fileName, new Blob([csv], { type: 'text/csv' }));
  },

  async shareCalendarFile(fileName, content): Promise<ShareOutcome> {
    return downloadFile(fileName, new Blob([content], { type: 'text/calendar' }));
  },

  shareImage: (fileName, view) => downloadImage(fileName, view, IMAGE_PIXEL_RATIO),

  shareLargeImage: (fileName, view) => downloadImage(fileName, view, window.devicePixelRatio),
};
