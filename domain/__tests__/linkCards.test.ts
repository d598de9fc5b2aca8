import { listLinkCards } from '../messages/linkCards';
import { getAppPath, isMisleadingLabel } from '../messages/linkUrls';

test.each([
  ['https://us02web.zoom.us/j/123456789?pwd=a', 'Zoom'],
  ['https://meet.google.com/abc-defg-hij', 'Google Meet'],
  ['https://teams.microsoft.com/l/meetup-join/19%3ameeting', 'Microsoft Teams'],
  ['https://northwind.webex.com/northwind/j.php?MTID=m1', 'Webex'],
  ['https://meet.jit.si/standup', 'Jitsi'],
  ['https://zoom.us/pricing', 'web'],
  ['https://zoom.us.example.com/j/1', 'web'],
  ['https://zoom.us@example.com/j/1', 'web'],
  ['mailto:ana@example.com?subject=Hi', 'email'],
  ['halyard://w/a/c/b', undefined],
  ['https://[', undefined],
])('the card of %s is %s', (url, expectedKind) => {
  const [card] = listLinkCards([url]);
  expect(card?.provider ?? card?.type).toBe(expectedKind);
});

test('a removed card is not replaced by a later link', () => {
  const urls = ['a', 'b', 'c', 'd'].map((path) => `https://example.com/${path}`);
  expect(listLinkCards(urls, [urls[0]]).map(({ url }) => url)).toEqual(urls.slice(1, 3));
});

test.each([
  ['https://chat.example.com/w/A/c/b?messageId=C', '/w/A/c/b?messageId=C'],
  ['halyard://w/A/c/b', '/w/A/c/b'],
  ['https://chat.example.com', '/'],
  ['https://chat.example.com.example.org/w', null],
])('the app path of %s is %s', (url, expectedPath) => {
  expect(getAppPath(url, 'https://chat.example.com')).toBe(expectedPath);
});

test('only a label that names another site is misleading', () => {
  const labels = ['the plan', 'README.md', 'www.example.com/a', 'example.org', 'https://example.org/login'];
  expect(labels.filter((label) => isMisleadingLabel(label, 'https://example.com/b'))).toEqual(labels.slice(3));
});
