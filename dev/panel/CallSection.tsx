// ─── CallSection ─────────────────────────────────────────────────────────────
// Adds simulated participants to the current call, removes them, and moves the call towards its time limit.

import { useSyncExternalStore, type ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { httpsCallable, withFirebaseSdk } from '@/config/firebaseSdk';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/common/useAction';
import { TIME_ADVANCE_MINUTES, type CallSimulation } from '../calls/callSimulation';

const EVENT_CHOICES = [
  { event: 'join', icon: 'person-add-outline', title: 'Add a simulated participant' },
  { event: 'leave', icon: 'person-remove-outline', title: 'Remove simulated participants' },
  { event: 'advanceTime', icon: 'timer-outline', title: `Skip ${TIME_ADVANCE_MINUTES} minutes` },
] as const;

export function CallSection({ onRequested }: { onRequested: () => void }): ReactElement | null {
  const { firebase, sessionController } = useServices();
  const store = sessionController.store.getState().session?.calls.store;
  const callKey = useSyncExternalStore(
    store?.subscribe ?? sessionController.store.subscribe,
    () => store?.getState().callKey,
  );
  const simulation = useAction((request: CallSimulation) => {
    onRequested();
    return withFirebaseSdk(() => httpsCallable(firebase.functions, 'simulateCallEvent')(request));
  });
  if (!callKey) return null;
  return (
    <>
      <SectionHeader title="Current call" />
      {EVENT_CHOICES.map(({ event, ...row }) => (
        <ListRow {...row} key={event} onPress={() => simulation.mutate({ callKey, event })} />
      ))}
    </>
  );
}
