// ─── App ─────────────────────────────────────────────────────────────────────
// The provider stack and the navigator. An entry point supplies the services.

import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppLockOverlay } from '@/components/auth/AppLockOverlay';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { KeyboardRoot } from '@/components/ui/KeyboardArea';
import { ThemeRoot } from '@/components/ui/ThemeRoot';
import { ServicesContext } from '@/context/ServicesContext';
import { TranslationProvider } from '@/context/TranslationContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { UpdateRequiredScreen } from '@/screens/settings/UpdateRequiredScreen';
import { connectivityStore, isClientOutdated } from '@/services/common/connectivity';
import { createQueryClient } from '@/services/session/userSession';
import type { RunningServices } from '@/services/startServices';

/** Serves the signed-out screens. Each session has a client of its own. */
const signedOutQueryClient = createQueryClient();

/** The provider renders nothing until it has metrics. A page has no insets unless its viewport asks for them. */
const BROWSER_METRICS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

interface AppProps {
  services: RunningServices;
  /** Rendered above the screens. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  const isRestored = useStore(services.sessionController.store, (state) => state.isRestored);
  const isOutdated = useStore(connectivityStore, isClientOutdated);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={signedOutQueryClient}>
        <TranslationProvider>
          <SafeAreaProvider initialMetrics={Platform.select({ web: BROWSER_METRICS })}>
            <KeyboardRoot>
              <ThemeRoot>
                <CrashBoundary>
                  <GradientBackground>
                    {isOutdated ? <UpdateRequiredScreen /> : isRestored && <RootNavigator />}
                  </GradientBackground>
                </CrashBoundary>
                {children}
                <AppLockOverlay />
              </ThemeRoot>
            </KeyboardRoot>
          </SafeAreaProvider>
        </TranslationProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
