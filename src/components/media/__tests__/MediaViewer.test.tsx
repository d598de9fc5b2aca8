import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { Dimensions, Modal, PixelRatio } from 'react-native';
import { PLAIN_FILE_METADATA } from '@domain/media/attachment';
import { hideMediaViewer, showMediaViewer } from '@/context/mediaViewerStore';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

// The presets' screen is a tablet's, which has no native stack.
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

jest.useFakeTimers();
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@dariyd/react-native-pdf-page-image', () => ({
  PdfPageImage: {
    open: jest.fn(async () => ({ pageCount: 300 })),
    generate: jest.fn(async (_uri, index) => ({ uri: `file:///page${index}.jpg`, width: 700, height: 1000 })),
    close: jest.fn(),
  },
}));
jest.mock('@/hooks/media/usePlaybackSource', () => {
  const source = { cachedUrl: 'http://127.0.0.1/object', fetchUrl: async () => source.cachedUrl };
  return { usePlaybackSource: () => source };
});

async function openViewer(attachment, areaTestId) {
  await renderPhoneApp('w/w1/c/c1');
  await screen.findByTestId('composer-input');
  await act(async () =>
    showMediaViewer([{ ...PLAIN_FILE_METADATA, id: 'a1', sizeBytes: 9e6, ...attachment }], 0, null),
  );
  fireEvent(await screen.findByTestId(areaTestId), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
}

afterEach(() => act(async () => hideMediaViewer()));

test('a 50 MP photo is decoded at 16 MP, below the 100 MB that Android can draw', async () => {
  await openViewer({ kind: 'image', name: 'Site.jpg', mime: 'image/jpeg', width: 8160, height: 6120 }, 'photo-area');
  const { style, allowDownscaling = true } = screen
    .UNSAFE_getAllByType(Image)
    .find(({ props }) => props.accessibilityLabel === 'Site.jpg').props;
  expect(allowDownscaling).toBe(true);
  expect(style.width * style.height * PixelRatio.get() ** 2).toBeCloseTo(16e6);
  expect(style.width * style.transform[0].scale).toBeCloseTo(390);
});

test('a PDF renders only the pages near the screen, and Back deletes its download', async () => {
  await openViewer({ kind: 'pdf', name: 'Plan für 2027.pdf', mime: 'application/pdf' }, 'pdf-area');
  expect(await screen.findByLabelText('Page 2 of 300')).toBeOnTheScreen();
  expect(PdfPageImage.generate.mock.calls.length).toBeLessThan(10);
  const [uri] = PdfPageImage.open.mock.lastCall;
  expect(uri).toMatch(/\/[\w-]+\.pdf$/);
  expect(new File(uri).exists).toBe(true);

  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(PdfPageImage.close).toHaveBeenCalledWith(uri);
  expect(new File(uri).exists).toBe(false);
});

test('only the edge of a screen swipes back, so a drag on a waveform seeks', async () => {
  await renderPhoneApp('w/w1/c/c1');
  await screen.findByTestId('composer-input');
  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});
