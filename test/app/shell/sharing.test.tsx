// Runs the real systemSharing, with the native modules behind it replaced.
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { systemSharing } from '../../../src/infrastructure/sharing/systemSharing';
import { buildPrices, CURRENT_HOUR } from '../support/fixtures';
import { renderScreen } from '../support/openScreen';
import { pressControl } from '../support/renderApp';

const mockFiles = new Map<string, Buffer>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, fileName) => {
    const uri = `${directory}/${fileName}`;
    return {
      uri,
      create(options) {
        if (mockFiles.has(uri) && !options?.overwrite) throw new Error(`${uri} already exists`);
        mockFiles.set(uri, Buffer.alloc(0));
      },
      write: (content, { encoding }) => mockFiles.set(uri, Buffer.from(content, encoding)),
    };
  }),
}));

const PNG_BYTES = Buffer.from([0x89, 0x50, 0x4e, 0x47]);
const PRICE_CREDIT = 'Bundesnetzagentur | SMARD.de, Energy-Charts, via Wattvane';
const FILE_URI = 'file:///cache/wattvane-day-ahead-electricity-price-germany-7-january-2027';

/** Each file as it was when the share sheet opened. */
let sharedFiles: { uri: string; mimeType?: string; content?: Buffer }[];

beforeEach(async () => {
  mockFiles.clear();
  sharedFiles = [];
  jest.mocked(captureRef).mockResolvedValue(PNG_BYTES.toString('base64'));
  jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
    sharedFiles.push({ uri, mimeType: options?.mimeType, content: mockFiles.get(uri) });
  });
  const getPrices = () => ({
    rows: buildPrices('DE', CURRENT_HOUR, [85.4]),
    sourceIds: ['energy-charts'],
  });
  await renderScreen('Prices', { sharing: systemSharing, handlers: { getPrices } });
});

test('a sentence reaches the share sheet with its credit', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressControl('Explain Day-ahead price');

  await pressControl('Share sentence');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(PRICE_CREDIT) });
});

test('a CSV file is written before the share sheet opens', async () => {
  await pressControl('Share Day-ahead price');

  await pressControl('Share CSV');

  expect(sharedFiles).toMatchObject([{ uri: `${FILE_URI}.csv`, mimeType: 'text/csv' }]);
  expect(String(sharedFiles[0].content)).toContain(PRICE_CREDIT);
});

test('the same file can be shared twice', async () => {
  await pressControl('Share Day-ahead price');

  await pressControl('Share CSV');
  await pressControl('Share CSV');

  expect(sharedFiles).toHaveLength(2);
});

test('the captured image is shared as a PNG file', async () => {
  await pressControl('Share Day-ahead price');

  await pressControl('Share image');

  expect(sharedFiles).toEqual([
    { uri: `${FILE_URI}.png`, mimeType: 'image/png', content: PNG_BYTES },
  ]);
});

test('the captured view holds the credit, and Android cannot flatten it', async () => {
  await pressControl('Share Day-ahead price');

  await pressControl('Share image');

  const [view] = jest.mocked(captureRef).mock.lastCall!;
  expect(view).toHaveProperty('props.testID', 'export-image');
  expect(view).toHaveProperty('props.collapsable', false);
  expect(screen.getByTestId('export-image')).toHaveTextContent(PRICE_CREDIT, { exact: false });
});

test('a print image is captured at its own size, by the method that iOS needs for large views', async () => {
  await pressControl('Share Day-ahead price');
  await pressControl('For print');

  await pressControl('Share image');

  const [view, options] = jest.mocked(captureRef).mock.lastCall!;
  expect(view).toHaveProperty('props.testID', 'print-image');
  expect(view).toHaveProperty('props.collapsable', false);
  expect(options).toEqual({ format: 'png', result: 'base64', useRenderInContext: true });
  expect(sharedFiles).toMatchObject([{ uri: `${FILE_URI}-print.png` }]);
});

test('a failed capture is reported, and opens no share sheet', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to snapshot view tag'));
  await pressControl('Share Day-ahead price');

  await pressControl('Share image');

  expect(screen.getByText('Sharing failed. Please try again.')).toBeVisible();
  expect(sharedFiles).toEqual([]);
});
