import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { pickDocuments, pickFromCamera, pickFromLibrary } from '../uploads/filePickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const pickedFile = new File(Paths.cache, 'picked.jpg');
const { uri } = pickedFile;

beforeAll(() => {
  pickedFile.create();
  pickedFile.write('12345');
});

test('a library asset without a name or type takes both from its URI, and its size from the file', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: null, fileSize: 999 }] });
  expect(await pickFromLibrary('images', 1)).toEqual([{ uri, name: 'picked.jpg', mime: 'image/jpeg', sizeBytes: 5 }]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: false, preferredAssetRepresentationMode: 'compatible' }),
  );
});

test.each([
  ['report.pdf', 'application/octet-stream', 'application/pdf'],
  ['report.pdf', 'text/plain', 'text/plain'],
  ['report', undefined, 'application/octet-stream'],
])('the document %s, reported as %s, has the type %s', async (name, mimeType, expectedMime) => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name, mimeType }] });
  expect(await pickDocuments()).toEqual([{ uri, name, mime: expectedMime, sizeBytes: 5 }]);
});

test('a cancelled picker yields no files', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  for (const launchPicker of [getDocumentAsync, launchCameraAsync, launchImageLibraryAsync])
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
  expect(await Promise.all([pickDocuments(), pickFromCamera('images'), pickFromLibrary('videos', 10)])).toEqual([
    [],
    [],
    [],
  ]);
});

test('the camera needs its permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickFromCamera('images')).rejects.toMatchObject({ code: 'camera-denied' });
});

test('the camera records a video', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri, fileName: 'clip.mp4' }] });
  expect(await pickFromCamera('videos')).toMatchObject([{ name: 'clip.mp4', mime: 'video/mp4' }]);
  expect(launchCameraAsync).toHaveBeenLastCalledWith(expect.objectContaining({ mediaTypes: 'videos' }));
});

test("a provider's document is copied asynchronously instead of by Android's picker", async () => {
  const contentUri = 'content://downloads/document/7';
  const copyFile = jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (copy) => pickedFile.copySync(copy));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: contentUri, name: 'plan.pdf' }] });
  expect(await pickDocuments()).toMatchObject([
    { uri: expect.stringMatching(/DocumentPicker\/.+\.pdf$/), sizeBytes: 5 },
  ]);
  expect(copyFile.mock.contexts[0].uri).toBe(contentUri);
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');

  copyFile.mockRejectedValueOnce(new Error('No space left on device'));
  await expect(pickDocuments()).rejects.toMatchObject({ code: 'file-copy-failed', values: { name: 'plan.pdf' } });
});
