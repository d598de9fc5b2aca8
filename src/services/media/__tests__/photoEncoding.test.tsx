import upng from '@pdf-lib/upng';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { encodeProfilePhoto, removePhotoMetadata } from '../uploads/photoEncoding';
import { prepareFile } from '../uploads/prepareFile';

jest.mock('../previews/generatePreview', () => ({ generatePreview: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const photo = { uri: 'file:///source', name: 'site.HEIC', mime: 'image/heic', sizeBytes: 900 };
const encodedFile = new File(Paths.cache, 'encoded');

beforeAll(() => {
  encodedFile.create();
  encodedFile.write('123');
});

function mockManipulator() {
  const image = {
    width: 1001,
    height: 600,
    release: jest.fn(),
    saveAsync: jest.fn(async ({ base64 }) => ({ uri: encodedFile.uri, base64: base64 && 'MTIz' })),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test.each([
  ['site.HEIC', 'image/heic', 'site.jpg', 'jpeg'],
  ['site.jpeg', 'image/jpeg', 'site.jpeg', 'jpeg'],
  ['site.png', 'image/png', 'site.png', 'png'],
])('%s of type %s is encoded as %s, and its bitmap is released', async (name, mime, expectedName, format) => {
  const { image, context } = mockManipulator();
  expect(await removePhotoMetadata({ ...photo, name, mime })).toEqual({
    uri: encodedFile.uri,
    name: expectedName,
    mime: `image/${format}`,
    sizeBytes: 3,
  });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('a profile photo is the centred square, cropped at whole pixels', async () => {
  const { context } = mockManipulator();
  expect(await encodeProfilePhoto(photo)).toBe('MTIz');
  expect(context.crop).toHaveBeenCalledWith({ originX: 200, originY: 0, width: 600, height: 600 });
  expect(context.resize).toHaveBeenCalledWith({ width: 384, height: 384 });
});

test('transparent pixels of a profile photo become white before the JPEG encoder sees them', async () => {
  const { image } = mockManipulator();
  const pixels = new Uint8Array(16 * 16 * 4);
  pixels.set([255, 0, 0, 255, 0, 0, 0, 51]);
  image.saveAsync.mockResolvedValueOnce({
    base64: Buffer.from(upng.encode([pixels.buffer], 16, 16, 0)).toString('base64'),
  });
  expect(await encodeProfilePhoto({ ...photo, mime: 'image/png' })).toBe('MTIz');
  const flatPng = Buffer.from(ImageManipulator.manipulate.mock.lastCall[0].split(',')[1], 'base64');
  const flatPixels = new Uint8Array(upng.toRGBA8(upng.decode(flatPng))[0]);
  expect([...flatPixels.subarray(0, 12)]).toEqual([255, 0, 0, 255, 204, 204, 204, 255, 255, 255, 255, 255]);
  expect(image.saveAsync).toHaveBeenLastCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a photo that cannot be decoded is rejected', async () => {
  mockManipulator().context.renderAsync.mockRejectedValue(new Error('Corrupted image data'));
  await expect(removePhotoMetadata(photo)).rejects.toMatchObject({ code: 'photo-location-kept' });
  await expect(encodeProfilePhoto(photo)).rejects.toMatchObject({ code: 'photo-unreadable' });
});

test('HEIC without a position becomes JPEG where it can be decoded, and other formats keep their bytes', async () => {
  const heicFile = { ...photo, uri: encodedFile.uri, sizeBytes: 3 };
  const webpFile = { ...heicFile, mime: 'image/webp' };
  const { context } = mockManipulator();
  expect((await prepareFile(heicFile)).file).toMatchObject({ name: 'site.jpg', mime: 'image/jpeg' });
  expect((await prepareFile(webpFile)).file).toBe(webpFile);
  context.renderAsync.mockRejectedValue(new Error('No decoder'));
  expect((await prepareFile(heicFile)).file).toBe(heicFile);
});
