// ─── ModelFaultSection ───────────────────────────────────────────────────────
// Makes the stand-in for the transcription and summary servers fail or recover.

import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/common/useAction';
import { createStackAddress, getServiceUrl } from '../stackAddresses';

export function ModelFaultSection({ onChanged }: { onChanged: () => void }): ReactElement {
  const { hostname, port } = new URL(useServices().webUrl);
  const serverUrl = getServiceUrl(createStackAddress(hostname, Number(port)), 'modelServer');
  const faultChange = useAction(
    (mode: 'on' | 'off') => fetch(`${serverUrl}/faults/${mode}`, { method: 'POST' }),
    onChanged,
  );
  return (
    <>
      <SectionHeader title="Transcription and summaries" />
      <ListRow icon="sparkles-outline" title="Let the models answer" onPress={() => faultChange.mutate('off')} />
      <ListRow icon="alert-circle-outline" title="Make the models fail" onPress={() => faultChange.mutate('on')} />
    </>
  );
}
