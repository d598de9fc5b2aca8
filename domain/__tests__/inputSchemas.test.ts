import fc from 'fast-check';
import { displayNameSchema, emailSchema } from '../auth/user';
import { matchesNameFilter } from '../common/text';
import { parseInput } from '../common/validation';
import { channelNameSchema } from '../conversations/conversation';
import { messageTextSchema } from '../messages/message';
import { formatTypedCode, TYPED_CODE_ALPHABET } from '../common/typedCodes';
import { inviteCodeSchema } from '../workspaces/inviteCode';
import { workspaceNameSchema } from '../workspaces/workspace';

test.each([
  [' Ana@Example.COM\u00a0', emailSchema, 'ana@example.com'],
  ['  Ana \t Lee ', displayNameSchema, 'Ana Lee'],
  ['Jose\u0301', displayNameSchema, 'José'],
  ['# Launch  Plan ', channelNameSchema, 'launch-plan'],
  ['デザイン', channelNameSchema, 'デザイン'],
  [' abcde – 1o2l3 ', inviteCodeSchema, 'ABCDE10213'],
  ['https://chat.example.com/join/ABCDE-12345?from=mail', inviteCodeSchema, 'ABCDE12345'],
  ['\n first\nsecond \n', messageTextSchema, ' first\nsecond'],
])('%j is normalized', (input, schema, expected) => {
  expect(parseInput(schema, input)).toBe(expected);
});

test.each([
  ['email-invalid', emailSchema, 'ana@'],
  ['workspace-name-length', workspaceNameSchema, ' A '],
  ['workspace-name-length', workspaceNameSchema, 'a'.repeat(51)],
  ['channel-name-length', channelNameSchema, '# '],
  ['channel-name-characters', channelNameSchema, 'a/b'],
  ['invite-invalid', inviteCodeSchema, 'ABC'],
  ['message-blank', messageTextSchema, ' \u200b\n'],
  ['message-length', messageTextSchema, 'a'.repeat(4001)],
  ['invalid-request', messageTextSchema, 42],
])('%s is reported', (code, schema, input) => {
  expect(() => parseInput(schema, input)).toThrow(expect.objectContaining({ code }));
});

test('every displayed invite code parses to itself', () => {
  const codes = fc.string({ unit: fc.constantFrom(...TYPED_CODE_ALPHABET), minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(codes, (code) => expect(parseInput(inviteCodeSchema, formatTypedCode(code).toLowerCase())).toBe(code)),
    { seed: 2027 },
  );
});

test.each([
  ['Jürgen Weiß', '@JURGEN ', true],
  ['launch-plan', '#Launch plan', true],
  ['launch-plan', 'design', false],
])('the name %j and the filter %j match: %s', (name, filter, expected) => {
  expect(matchesNameFilter(name, filter)).toBe(expected);
});
