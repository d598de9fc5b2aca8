// ─── useUpgradeReturn ────────────────────────────────────────────────────────
// Closes the Plans screen and resumes the interrupted action once its limit is raised, by any member's purchase.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isLimitRaised, type UpgradeReason } from '@domain/billing/upgradeReasons';
import { upgradeRequestStore } from '@/context/upgradeRequestStore';
import { useRootNavigation } from '../common/useRootNavigation';
import { useEntitlements } from './useEntitlements';
import { useUsage } from './useUsage';

function clearUpgradeRequest(): void {
  upgradeRequestStore.setState({ request: null });
}

/** Returns the reason for which the screen was opened, if any. */
export function useUpgradeReturn(): UpgradeReason | undefined {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const entitlements = useEntitlements();
  const { data: usage, isSynchronized } = useUsage();
  const { request } = useStore(upgradeRequestStore);
  useEffect(() => {
    if (!request || !isFocused || !usage || !isSynchronized) return;
    if (!isLimitRaised(request.reason, request.initialEntitlements, { ...entitlements, ...usage })) return;
    clearUpgradeRequest();
    navigation.goBack();
    request.resumeAction?.();
  }, [entitlements, isFocused, isSynchronized, navigation, request, usage]);
  useEffect(() => clearUpgradeRequest, []);
  return request?.reason;
}
