import { mapValues } from 'es-toolkit';
import { callableContracts } from '@domain/callables';
import { isErrorCode } from '@domain/common/errors';
import { createTeam } from '@dev/seed/team';
import { createCallableInvoker } from '@functions/access/callableInvoker';
import { backend, getOutcome } from '../support/functions';
import { createSample, listInvalidVariants } from '../support/schemaSamples';

// The wrapper only reads, so a call that does not reach its handler changes nothing.
const runHandler = jest.fn(async () => undefined);
const invokeCallable = createCallableInvoker(
  mapValues(callableContracts, () => runHandler),
  backend.dependencies,
);

let team, refusalsByAccess;

beforeAll(async () => {
  team = await createTeam(backend);
  const revokedDevice = await backend.createSession(team.ana.userId);
  await backend.callFunction(revokedDevice, 'revokeSession', { sessionId: revokedDevice.sessionId });
  const otherAdmin = await backend.createAccount('Eli');
  await backend.createWorkspace('Other', otherAdmin);

  const session = [null, { userId: team.ana.userId }, revokedDevice].map((caller) => [caller, 'session-expired']);
  const member = [...session, [otherAdmin, 'access-denied']];
  refusalsByAccess = { public: [], session, account: session, member, admin: [...member, [team.bo, 'admin-required']] };
});
beforeEach(() => runHandler.mockClear());

test.each(Object.entries(callableContracts))(
  '%s refuses other callers and invalid input',
  async (name, { access, request }) => {
    const sample = createSample(request);
    if ('workspaceId' in sample) sample.workspaceId = team.workspaceId;

    for (const [caller, expectedCode] of refusalsByAccess[access]) {
      expect(await getOutcome(invokeCallable(name, sample, caller))).toBe(expectedCode);
    }
    const acceptedVariants = [];
    await Promise.all(
      [['request is null', null], ...listInvalidVariants(sample)].map(async ([description, input]) => {
        if (!isErrorCode(await getOutcome(invokeCallable(name, input, team.ana)))) acceptedVariants.push(description);
      }),
    );
    expect(acceptedVariants).toEqual([]);
    expect(runHandler).not.toHaveBeenCalled();

    await invokeCallable(name, sample, team.ana);
    expect(runHandler).toHaveBeenCalledTimes(1);
  },
);
