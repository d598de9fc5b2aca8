// ─── TestUserSection ─────────────────────────────────────────────────────────
// Signs in as another test user.

import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/common/useAction';
import { signInWithPassword } from '@/services/auth/passwordAuth';
import { COMPANY_LOGINS, GUEST_LOGIN, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

export function TestUserSection({ onSwitched }: { onSwitched: () => void }): ReactElement {
  const { firebase, sessionController } = useServices();
  const userSwitch = useAction(async (email: string) => {
    onSwitched();
    const result = await signInWithPassword(firebase, { email, password: TEST_PASSWORD });
    await sessionController.signOut();
    if ('customToken' in result) await sessionController.startSession(result);
    else showToast({ text: `${email} has two-step verification. Use Email sign-in.` });
  });
  return (
    <>
      <SectionHeader title="Switch test user" />
      {Object.values({ ...TEST_LOGINS, ...COMPANY_LOGINS, guest: GUEST_LOGIN }).map(({ displayName, email }) => (
        <ListRow
          key={email}
          icon="person-outline"
          title={displayName}
          description={email}
          onPress={() => userSwitch.mutate(email)}
        />
      ))}
    </>
  );
}
