// ─── UploadFaultSection ──────────────────────────────────────────────────────
// Makes the object store's stand-in fail or stall the uploads of the active workspace.

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/common/useAction';
import { getActiveWorkspaceId } from '@/services/auth/sessionController';
import { setUploadFault, type UploadFault } from '../media/uploadFaults';
import { createStackAddress } from '../stackAddresses';

const FAULT_CHOICES = [
  { mode: 'none', icon: 'cloud-done-outline', title: 'Let uploads succeed' },
  { mode: 'fail', icon: 'cloud-offline-outline', title: 'Make uploads fail' },
  { mode: 'stall', icon: 'hourglass-outline', title: 'Make uploads stall' },
] as const;

export function UploadFaultSection({ onChanged }: { onChanged: () => void }): ReactElement | null {
  const { sessionController, webUrl } = useServices();
  const workspaceId = useStore(sessionController.store, getActiveWorkspaceId);
  const { hostname, port } = new URL(webUrl);
  const faultChange = useAction(
    (fault: UploadFault) => setUploadFault(createStackAddress(hostname, Number(port)), fault),
    onChanged,
  );
  if (workspaceId === null) return null;
  return (
    <>
      <SectionHeader title="Media store" />
      {FAULT_CHOICES.map(({ mode, icon, title }) => (
        <ListRow key={mode} icon={icon} title={title} onPress={() => faultChange.mutate({ workspaceId, mode })} />
      ))}
    </>
  );
}
