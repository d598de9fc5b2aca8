import { assertUncommonPassword } from '../auth/commonPasswords';

test.each([
  'password',
  'PASSWORD ',
  'Password1!',
  'p@ssw0rd',
  '12345678',
  '87654321',
  'aaaaaaaa',
  'qwertyuiop',
  'iloveyou',
])('%j is refused', (password) =>
  expect(assertUncommonPassword(password)).rejects.toMatchObject({ code: 'password-common' }),
);

test.each(['tk3vq9xw', 'seven herons at dusk', 'пароль-для-работы', 'ab1!@4'.repeat(40)])(
  '%j is accepted',
  (password) => expect(assertUncommonPassword(password)).resolves.toBeUndefined(),
);
