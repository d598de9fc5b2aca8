import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { encodeProfilePhoto, removePhotoMetadata } from '../uploads/photoEncoding';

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

test('a photo that cannot be decoded is rejected', async () => {
  mockManipulator().context.renderAsync.mockRejectedValue(new Error('Corrupted image data'));
  await expect(removePhotoMetadata(photo)).rejects.toMatchObject({ code: 'photo-location-kept' });
  await expect(encodeProfilePhoto(photo)).rejects.toMatchObject({ code: 'photo-unreadable' });
});
