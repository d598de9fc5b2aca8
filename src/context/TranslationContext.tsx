// ─── TranslationContext ──────────────────────────────────────────────────────
// One react-i18next subscription for all components. The library's hook copies the i18next instance at each mount.

import { t as translate, type TFunction } from 'i18next';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation as useI18nextTranslation } from 'react-i18next';

interface Translation {
  t: TFunction;
}

const TranslationContext = createContext<Translation>({ t: translate });

export function TranslationProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useI18nextTranslation();
  return <TranslationContext value={useMemo(() => ({ t }), [t])}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  return use(TranslationContext);
}
