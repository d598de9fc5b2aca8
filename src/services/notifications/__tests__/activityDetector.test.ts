import { ActivityDetector } from '../activityDetector';

const createSummary = (lastMessageAt) => ({
  id: 'c1',
  workspaceId: 'w1',
  lastMessageAt,
  lastMessage: { kind: 'text', origin: 'user', text: 'Hello' },
});
const createMention = (createdAt) => ({
  type: 'mention',
  conversationId: 'c1',
  createdAt,
  messageCreatedAt: createdAt,
});

test('each new message is reported once, and neither initial data nor a deletion is', () => {
  const detector = new ActivityDetector();
  const detectTypes = (lastMessageAt, mentionTimes, isEnabled = () => true) =>
    detector
      .detectActivities([createSummary(lastMessageAt)], mentionTimes.map(createMention), isEnabled)
      .map(({ type }) => type);
  expect(detectTypes(10, [5])).toEqual([]);
  expect(detectTypes(20, [5])).toEqual(['message']);
  expect(detectTypes(20, [20, 5])).toEqual([]);
  expect(detectTypes(15, [5])).toEqual([]);
  expect(detectTypes(30, [5], () => false)).toEqual([]);
  expect(detectTypes(30, [30, 5])).toEqual(['mention']);
});
