// ─── ConfigurationErrorScreen ────────────────────────────────────────────────
// Replaces the app in a build whose variables are incomplete, and names them.

import { useTranslation } from '@/context/TranslationContext';
import '@/i18n';
import type { ReactElement } from 'react';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { EmptyState } from '@/components/ui/StateViews';
import { ThemeRoot } from '@/components/ui/ThemeRoot';

export function ConfigurationErrorScreen({ invalidNames }: { invalidNames: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeRoot>
      <GradientBackground>
        <EmptyState
          icon="construct-outline"
          title={t('common.configurationTitle')}
          description={t('common.configurationDescription', { variables: invalidNames.join('\n') })}
        />
      </GradientBackground>
    </ThemeRoot>
  );
}
