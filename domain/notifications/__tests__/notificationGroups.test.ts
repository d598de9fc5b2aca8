import { getLeadingNotification, groupNotifications } from '../notificationGroups';

const createEntry = (id, type, parentId, fields = {}) => ({
  id,
  type,
  parentId,
  targetId: id,
  conversationId: 'c1',
  read: false,
  ...fields,
});

test('a thread is one group, at the position of its newest entry', () => {
  const groups = groupNotifications([
    createEntry('reply', 'reply', 'parent'),
    createEntry('elsewhere', 'reply', 'parent', { conversationId: 'c2' }),
    createEntry('reminder', 'reminder', 'parent'),
    createEntry('parent', 'mention', null),
    createEntry('other', 'mention', null),
  ]);
  expect(groups.map(({ notifications }) => notifications.map(({ id }) => id))).toEqual([
    ['reply', 'parent'],
    ['elsewhere'],
    ['reminder'],
    ['other'],
  ]);
});

test.each([
  [false, 'mention'],
  [true, 'reply'],
])('with read %s on an older mention, the %s leads', (read, expectedId) => {
  const [group] = groupNotifications([
    createEntry('reply', 'reply', 'p'),
    createEntry('mention', 'mention', 'p', { read }),
  ]);
  expect(getLeadingNotification(group).id).toBe(expectedId);
});
