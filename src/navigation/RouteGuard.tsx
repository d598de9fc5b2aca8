// ─── RouteGuard ──────────────────────────────────────────────────────────────
// Wraps each screen: switches to the workspace of its URL, checks its permission, and waits for its code.

import { useIsFocused, type Route } from '@react-navigation/native';
import { Suspense, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { getPermissionError, type Permission } from '@domain/access/permissions';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useIsScreenInLayout } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { getActiveWorkspaceId } from '@/services/auth/sessionController';
import type { RouteName } from '@/types/navigation';
import { CoverableView } from './CoverableView';
import { getRouteParam } from './routeParams';
import { routeTable } from './routeTable';
import { ScreenFocusAnchor } from './ScreenFocusAnchor';

/** Replaces a screen of a workspace that the session cannot open. It links to the missing sign-in. */
function UnavailableWorkspace({ workspaceId }: { workspaceId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isMember = useCurrentUser()?.workspaceIds.includes(workspaceId) === true;
  return (
    <DetailScreen title={t('common.appName')}>
      <EmptyState
        icon="lock-closed-outline"
        title={t(isMember ? 'sso.locked.linkTitle' : 'workspaces.noAccessTitle')}
        description={t(isMember ? 'sso.locked.reasons.signInRequired' : 'workspaces.noAccessDescription')}
      >
        {isMember && (
          <Button
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: workspaceId })}
          />
        )}
      </EmptyState>
    </DetailScreen>
  );
}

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
