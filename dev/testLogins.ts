// ─── testLogins ──────────────────────────────────────────────────────────────
// The accounts of the demo workspaces.

export const TEST_PASSWORD = 'halyard-demo';

export const TEST_LOGINS = {
  ana: { displayName: 'Ana Lee', email: 'ana@northwind.test' },
  bo: { displayName: 'Bo Kim', email: 'bo@northwind.test' },
  cy: { displayName: 'Cy Okafor', email: 'cy@northwind.test' },
  dee: { displayName: 'Dee Marsh', email: 'dee@northwind.test' },
};

/** The admin of the workspace that uses the stack's identity provider. */
export const SSO_TEST_LOGIN = { displayName: 'Fay Duarte', username: 'fay', domain: 'tidewater.test' };

export type TestLoginName = keyof typeof TEST_LOGINS;

/** Three of the 30 people of the company workspace. Maya is its admin, and Noor may not create channels. */
export const COMPANY_LOGINS = {
  maya: { displayName: 'Maya Chen', email: 'maya@larkspur.test' },
  tomas: { displayName: 'Tomás Rivera', email: 'tomas@larkspur.test' },
  noor: { displayName: 'Noor Haddad', email: 'noor@larkspur.test' },
};

/** A guest of the company's #design. */
export const GUEST_LOGIN = { displayName: 'Gus Ortiz', email: 'gus@studio.test' };
