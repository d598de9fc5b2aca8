import { isDecisionBlocked, isQuotedFrom } from '../decision';

test.each([
  [['author'], true],
  [['creator'], true],
  [['other'], false],
  [[], false],
])('with blockedUserIds %j, a decision is blocked: %s', (blockedUserIds, expected) => {
  expect(isDecisionBlocked({ authorId: 'author', creatorId: 'creator' }, blockedUserIds)).toBe(expected);
});

test.each([
  ['We buy Zeppelin', 'Looks good. We buy **Zeppelin** Ltd.', true],
  ['We buy Zeppelin, pending approval by the board in March', 'we buy **Zeppelin**!', true],
  ['The acquisition goes ahead', 'We buy Zeppelin', false],
  ['The billing service moves to Postgres', 'Postgres', false],
])('the statement "%s" quotes the source "%s": %s', (statement, sourceText, expected) => {
  expect(isQuotedFrom(statement, sourceText)).toBe(expected);
});
