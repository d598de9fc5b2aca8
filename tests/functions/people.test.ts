import { HOUR_MS } from '@domain/common/durations';
import { getMembersPath } from '@domain/workspaces/workspace';
import { backend, clock, getOutcome, readDocument } from '../support/functions';

let member;
let workspaceId;

const updateProfile = (changes, caller = member) =>
  getOutcome(backend.callFunction(caller, 'updateMemberProfile', { workspaceId, ...changes }));
const readMember = () => readDocument(getMembersPath(workspaceId), member.userId);
const createStatus = (fields = {}) => ({ emoji: '📅', text: 'In a meeting', expiresAt: null, ...fields });

beforeAll(async () => {
  member = await backend.createAccount('Bo Kim');
  workspaceId = await backend.createWorkspace('Northwind', await backend.createAccount('Ana Lee'), [member]);
});

test('the title and the status change independently, and the role does not change', async () => {
  const { updatedAt } = await readMember();
  const customStatus = createStatus({ expiresAt: clock.getTime() + HOUR_MS });
  await updateProfile({ jobTitle: '  Backend\nEngineer ', role: 'admin' });
  await updateProfile({ customStatus });
  expect(await readMember()).toMatchObject({ jobTitle: 'Backend Engineer', customStatus, role: 'member' });
  await updateProfile({ customStatus: null });
  expect(await readMember()).toMatchObject({ jobTitle: 'Backend Engineer', customStatus: null });
  expect((await readMember()).updatedAt).toBeGreaterThan(updatedAt);
});

test.each([
  ['time-in-past', { customStatus: createStatus({ expiresAt: Date.now() }) }],
  ['status-text-length', { customStatus: createStatus({ text: ' ' }) }],
  ['invalid-request', { customStatus: createStatus({ expiresAt: 9e15 }) }],
  ['job-title-length', { jobTitle: 'x'.repeat(81) }],
])('invalid input is refused with %s', async (errorCode, changes) => {
  expect(await updateProfile(changes)).toBe(errorCode);
});

test('a non-member is refused', async () => {
  expect(await updateProfile({ jobTitle: 'Guest' }, await backend.createAccount('Eve Stone'))).toBe('access-denied');
});
