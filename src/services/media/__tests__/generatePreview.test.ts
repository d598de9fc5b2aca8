import { buildPreview } from '../previews/filePreview';
import { generatePreview } from '../previews/generatePreview';
import { loadRenderer } from '../previews/previewRenderers';

jest.useFakeTimers();
jest.mock('../previews/previewRenderers', () => ({ loadRenderer: jest.fn() }));

const file = { name: 'plan.pdf', mime: 'application/pdf', uri: 'file:///plan.pdf', sizeBytes: 100 };
const downloadError = Object.assign(new Error('Loading module failed'), { name: 'AsyncRequireError' });
const waitForever = () => new Promise(() => undefined);

test.each([
  ['the download fails', true, () => Promise.reject(downloadError)],
  ['the download times out', true, waitForever],
  ['the renderer cannot start', false, () => Promise.reject(new SyntaxError('Unexpected token'))],
  ['the file is damaged', false, async () => () => Promise.reject(new Error('Invalid PDF structure'))],
  ['rendering times out', false, async () => waitForever],
])('when %s, a plain file has isIncomplete %s', async (_condition, isIncomplete, loadImplementation) => {
  loadRenderer.mockImplementation(loadImplementation);
  const [preview] = await Promise.all([generatePreview(file), jest.runAllTimersAsync()]);
  expect(preview).toEqual({ ...buildPreview({}), isIncomplete });
});
