// ─── RouteGuard ──────────────────────────────────────────────────────────────
// Wraps each screen: switches to the workspace of its URL, checks its permission, and waits for its code.

import { useIsFocused, type Route } from '@react-navigation/native';
import { Suspense, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPermissionError, type Permission } from '@domain/access/permissions';
import { Platform, StyleSheet } from 'react-native';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { UnavailableWorkspace } from '@/components/workspaces/UnavailableWorkspace';
import { useServices } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useIsScreenInLayout } from '@/hooks/common/useLayout';
import { getActiveWorkspaceId } from '@/services/auth/sessionController';
import type { RouteName } from '@/types/navigation';
import { CoverableView } from './CoverableView';
import { getRouteParam } from './routeParams';
import { routeTable } from './routeTable';
import { ScreenFocusAnchor } from './ScreenFocusAnchor';

function PendingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('common.appName')}>
      <PendingState />
    </DetailScreen>
  );
}

function PermissionGuard({ permission, children }: PropsWithChildren<{ permission: Permission }>): ReactNode {
  const { t } = useTranslation();
  const errorCode = getPermissionError(useMemberDirectory().currentMember, permission);
  if (errorCode === null) return children;
  const isAdminScreen = errorCode === 'admin-required';
  return (
    <DetailScreen title={t(isAdminScreen ? 'workspaces.adminTitle' : 'common.appName')}>
      <EmptyState icon="shield-outline" title={t(isAdminScreen ? 'errors.admin-required' : 'guests.screenHidden')} />
    </DetailScreen>
  );
}

function WorkspaceGuard({ workspaceId, children }: PropsWithChildren<{ workspaceId: string }>): ReactNode {
  const { sessionController } = useServices();
  const isFocused = useIsFocused();
  const isActive = useSessionState((state) => getActiveWorkspaceId(state) === workspaceId);
  const isGranted = useSessionState(({ workspaceIds }) => workspaceIds?.includes(workspaceId) === true);
  useEffect(() => {
    if (isFocused && isGranted && !isActive) sessionController.selectWorkspace(workspaceId);
  }, [isActive, isFocused, isGranted, sessionController, workspaceId]);

  if (isActive) return children;
  return isGranted ? <PendingScreen /> : <UnavailableWorkspace workspaceId={workspaceId} />;
}

export function RouteGuard({ route, children }: PropsWithChildren<{ route: Route<RouteName> }>): ReactElement {
  const workspaceId = getRouteParam(route, 'workspaceId');
  const { permission } = routeTable[route.name];
  const content = permission ? <PermissionGuard permission={permission}>{children}</PermissionGuard> : children;
  // A phone's stack covers screens itself, and shows the previous one during the back gesture.
  const isCovered = !useIsScreenInLayout() && Platform.OS === 'web';
  return (
    <CoverableView isCovered={isCovered} style={StyleSheet.absoluteFill}>
      <ScreenFocusAnchor />
      <Suspense fallback={<PendingScreen />}>
        {workspaceId === undefined ? content : <WorkspaceGuard workspaceId={workspaceId}>{content}</WorkspaceGuard>}
      </Suspense>
    </CoverableView>
  );
}
