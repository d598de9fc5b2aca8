import { buildMessageLink, listLinkedMessages } from '../messages/messageLink';

const WEB_URL = 'https://chat.example.com';
const location = { workspaceId: 'w1', conversationId: 'c_1', parentId: null, messageId: 'm-1' };

test.each([location, { ...location, parentId: 'p1' }])('a built link yields its location %j once', (expected) => {
  const url = buildMessageLink(WEB_URL, expected);
  expect(listLinkedMessages([url, `${url}#top`], WEB_URL, 'w1')).toEqual([expected]);
});

test('a link to a thread yields its parent', () => {
  expect(listLinkedMessages(['halyard://w/w1/c/c_1/thread/m-1'], WEB_URL, 'w1')).toEqual([location]);
});

test.each([
  `${WEB_URL}/w/w2/c/c1?messageId=m1`,
  `${WEB_URL}/w/w1/c/c1`,
  `${WEB_URL}/w/w1/c/c1?messageId=a/b`,
  `${WEB_URL}.example.org/w/w1/c/c1?messageId=m1`,
])('%s names no message of the workspace', (url) => expect(listLinkedMessages([url], WEB_URL, 'w1')).toEqual([]));
