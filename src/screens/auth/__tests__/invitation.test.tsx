import { fireEvent, screen } from '@testing-library/react-native';
import { DomainError } from '@domain/common/errors';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

const PREVIEW = {
  workspaceId: 'w2',
  workspaceName: 'Larkspur',
  inviterName: 'Maya Chen',
  email: 'nina@larkspur.test',
  ssoDomain: null,
};
const mockCallFunction = jest.fn();

jest.useFakeTimers();
jest.mock('@/services/common/requests', () => ({
  ...jest.requireActual('@/services/common/requests'),
  callFunction: (_firebase, name) => mockCallFunction(name),
}));

beforeEach(() => {
  mockCallFunction.mockImplementation((name) =>
    name === 'previewInvite' ? Promise.resolve(PREVIEW) : Promise.reject(new DomainError('invite-revoked')),
  );
});

test.each(['Create account', 'Email sign-in'])('%s starts with the invited address', async (label) => {
  await renderPhoneApp('join/W2KKK-RQ028', false);
  await screen.findByText('Already have an account?');
  fireEvent.press(screen.getByText(label));
  expect(await screen.findByDisplayValue(PREVIEW.email)).toBeOnTheScreen();
});

test('a usable link needs no code field, and shows a later refusal', async () => {
  await renderPhoneApp('join/W2KKK-RQ028');
  await screen.findByText(/Maya Chen.? invited you/);
  expect(screen.queryByLabelText('Invite code')).toBeNull();
  fireEvent.press(screen.getByText('Join workspace'));
  expect(await screen.findByText(/This invite was withdrawn/)).toBeOnTheScreen();
});

test('a refused link is checked once, and offers the code field', async () => {
  mockCallFunction.mockClear().mockRejectedValue(new DomainError('invite-revoked'));
  await renderPhoneApp('join/W2KKK-RQ028');
  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  expect(screen.getByText(/This invite was withdrawn/)).toBeOnTheScreen();
  expect(mockCallFunction.mock.calls.filter(([name]) => name === 'previewInvite')).toHaveLength(1);
});
