// ─── AuthenticatorSection ────────────────────────────────────────────────────
// Simulates an authenticator app: copies the current code of a setup key.

import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from '@/components/ui/Button';
import { InputBox } from '@/components/ui/InputBox';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useAction } from '@/hooks/common/useAction';

/** Outlives the panel, which closes after each code. */
const useSetupKey = create(() => ({ secret: '' }));

export function AuthenticatorSection({ onCopy }: { onCopy: () => void }): ReactElement {
  const { secret } = useSetupKey();
  const codeCopy = useAction(async () => {
    onCopy();
    const { TOTP } = await import('otpauth');
    copyToClipboard(new TOTP({ secret }).generate());
  });
  return (
    <>
      <SectionHeader title="Authenticator" />
      <InputBox
        label="Two-step setup key"
        placeholder="Two-step setup key"
        value={secret}
        onChangeText={(text) => useSetupKey.setState({ secret: text })}
      />
      <Button variant="secondary" label="Copy current code" isDisabled={secret === ''} onPress={codeCopy.mutate} />
    </>
  );
}
