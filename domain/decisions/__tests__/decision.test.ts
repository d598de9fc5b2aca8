import { isDecisionBlocked } from '../decision';

test.each([
  [['author'], true],
  [['creator'], true],
  [['other'], false],
  [[], false],
])('with blockedUserIds %j, a decision is blocked: %s', (blockedUserIds, expected) => {
  expect(isDecisionBlocked({ authorId: 'author', creatorId: 'creator' }, blockedUserIds)).toBe(expected);
});
