// ─── testLogins ──────────────────────────────────────────────────────────────
// The accounts of the demo workspace.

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
