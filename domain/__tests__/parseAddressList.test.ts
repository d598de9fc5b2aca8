import { inviteLimitsFormSchema } from '../workspaces/inviteCallables';
import { parseAddressList } from '../workspaces/parseAddressList';

test.each([
  'ana@x.test, bo@x.test',
  'ANA@X.test;bo@x.test;ana@x.test;',
  'ana@x.test bo@x.test',
  'ana@x.test and bo@x.test.',
  '\ufeffEmail\r\n"ana@x.test"\r\n\r\nbo@x.test\u200b\r\n',
  'Name\tEmail\tTitle\nAna Lee\tana@x.test\tDesigner\nBo Kim\tbo@x.test\t',
  'Name,Email\nAna Lee,ana@x.test\nBo Kim,bo@x.test',
  'Ana Lee <ana@x.test>, Bo Kim <bo@x.test>',
  'Lee, Ana <ana@x.test>; "Kim, Bo" <bo@x.test>',
  '"ana@x.test" <ana@x.test>, bo@x.test <bo@x.test>',
  'ana@x.test, Bo Kim <mailto:bo@x.test>',
  'Ana Lee (ana@x.test)\nBo Kim bo@x.test',
  'ａｎａ＠ｘ．ｔｅｓｔ，bo@x.test',
])('%j holds two addresses and nothing invalid', (text) => {
  expect(parseAddressList(text)).toEqual({ emails: ['ana@x.test', 'bo@x.test'], invalidEntries: [] });
});

test.each(['cy@x', 'cy.x.test', 'cy@@x.test', 'cy okafor@x.test', 'cy @x.test', 'Cy Okafor'])(
  '%j is named, and the other addresses are kept',
  (entry) => {
    for (const separator of [', ', '\n'])
      expect(parseAddressList(['ana@x.test', entry, 'bo@x.test'].join(separator))).toEqual({
        emails: ['ana@x.test', 'bo@x.test'],
        invalidEntries: [entry],
      });
  },
);

test('an apostrophe and a plus sign stay in an address', () => {
  expect(parseAddressList("'o'neil+chat@x.test'").emails).toEqual(["o'neil+chat@x.test"]);
});

test('the limits of a link are read as they are typed', () => {
  const allowedDomains = '@X.test, ana@y.test https://www.z.test/about';
  expect(inviteLimitsFormSchema.parse({ allowedDomains, maxUseCount: ' 1,000 ' })).toEqual({
    allowedDomains: ['x.test', 'y.test', 'z.test'],
    maxUseCount: 1000,
  });
  expect(inviteLimitsFormSchema.parse({ allowedDomains: ' ', maxUseCount: '' })).toEqual({ allowedDomains: [] });
  const { error } = inviteLimitsFormSchema.safeParse({ allowedDomains: 'acme', maxUseCount: 'ten' });
  expect(error.issues.map(({ message }) => message)).toEqual(['invite-domain-invalid', 'invite-use-count']);
});
