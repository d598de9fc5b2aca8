import { removePersonalData } from '../crashReporter';

test('a report identifies the user by id only', () => {
  const event = {
    message: 'TypeError',
    user: { id: 'u1', email: 'ana@example.com', ip_address: '192.0.2.1' },
    request: { url: 'https://chat.example.com/join/ABCDE-12345' },
    breadcrumbs: [{ message: 'typed text' }],
  };
  expect(removePersonalData(event)).toEqual({ message: 'TypeError', user: { id: 'u1' } });
});
