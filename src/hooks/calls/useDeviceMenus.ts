// ─── useDeviceMenus ──────────────────────────────────────────────────────────
// For each kind of device that can be chosen: the one in use, and the menu that changes it.

import { showActionMenu } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import type { CallControls } from '@/services/calls/callState';
import type { IconName } from '@/types/icons';
import { useCallState } from './useCallState';

const DEVICE_KINDS = [
  { kind: 'audioinput', icon: 'mic-outline' },
  { kind: 'videoinput', icon: 'videocam-outline' },
  { kind: 'audiooutput', icon: 'volume-high-outline' },
] as const;

interface DeviceMenu {
  icon: IconName;
  title: string;
  deviceName: string;
  openMenu: () => void;
}

export function useDeviceMenus({ selectDevice }: CallControls): DeviceMenu[] {
  const { t } = useTranslation();
  const allDevices = useCallState((state) => state.devices);
  const deviceChoices = useCallState((state) => state.deviceChoices);
  return DEVICE_KINDS.flatMap(({ kind, icon }) => {
    const devices = allDevices.filter((device) => device.kind === kind);
    // Browsers list the default first.
    const selectedDevice =
      devices.find(({ deviceId, route }) => route?.isActive ?? deviceId === deviceChoices[kind]) ?? devices[0];
    if (!selectedDevice) return [];
    const title = t(`calls.deviceKinds.${kind}`);
    const actions = devices.map((device) => ({
      icon,
      label: device.label || title,
      isSelected: device === selectedDevice,
      onPress: () => selectDevice(device),
    }));
    return { icon, title, deviceName: selectedDevice.label, openMenu: () => showActionMenu({ title, actions }) };
  });
}
