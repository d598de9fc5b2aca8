import { listWaitingItems } from '../catchUp';

const conversations = [
  { id: 'launch', type: 'channel', lastMessage: { authorId: 'bo' }, lastMessageAt: 9 },
  { id: 'direct', type: 'dm', lastMessage: { authorId: 'bo' }, lastMessageAt: 5 },
  { id: 'answered', type: 'dm', lastMessage: { authorId: 'ana' }, lastMessageAt: 6 },
  { id: 'read', type: 'dm', lastMessage: { authorId: 'bo' }, lastMessageAt: 7 },
];
const buildNotification = (type, conversationId, parentId, time, authorId = 'bo') => ({
  type,
  conversationId,
  parentId,
  targetId: `m${time}`,
  messageCreatedAt: time,
  preview: { authorId },
});

test('lists each mention, each thread once and each unread DM, newest first', () => {
  const items = listWaitingItems(
    conversations,
    new Set(['launch', 'direct', 'answered']),
    [
      buildNotification('mention', 'launch', null, 1),
      buildNotification('mention', 'launch', 'm1', 2),
      buildNotification('reply', 'launch', 'm1', 3),
      buildNotification('mention', 'direct', null, 4),
      buildNotification('reply', 'read', 'm0', 8),
      buildNotification('keyword', 'launch', null, 9),
      buildNotification('mention', 'launch', null, 10, 'blocked'),
      buildNotification('mention', 'unreadable', null, 11),
    ],
    ['ana', 'blocked'],
  );
  expect(items.map((item) => [item.conversation.id, item.messageId, item.notifications.length])).toEqual([
    ['read', 'm8', 1],
    ['direct', null, 1],
    ['launch', 'm2', 2],
    ['launch', 'm1', 1],
  ]);
});
