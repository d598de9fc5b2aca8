// ─── TestUserSection ─────────────────────────────────────────────────────────
// Signs in as another test user.

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { CallableResponse } from '@domain/callables';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { FirebaseClient } from '@/config/firebaseClient';
import { signInWithEmailAndPassword } from '@/config/firebaseSdk';
import { showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/common/useAction';
import { callFunction, runRequest } from '@/services/common/requests';
import { COMPANY_LOGINS, GUEST_LOGIN, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

/** `signInWithPassword` would add a user agent parser to the start script, which a release does not have there. */
async function signInTestUser(
  firebase: FirebaseClient,
  email: string,
): Promise<CallableResponse<'exchangePasswordToken'>> {
  const { user } = await runRequest(() => signInWithEmailAndPassword(firebase.passwordAuth, email, TEST_PASSWORD));
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return callFunction(firebase, 'exchangePasswordToken', {
    passwordToken: await user.getIdToken(),
    device: { platform, name: 'Development panel' },
    skipsSsoWorkspaces: false,
  });
}

export function TestUserSection({ onSwitched }: { onSwitched: () => void }): ReactElement {
  const { firebase, sessionController } = useServices();
  const userSwitch = useAction(async (email: string) => {
    onSwitched();
    const result = await signInTestUser(firebase, email);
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
