// ─── OperatorLinks ──────────────────────────────────────────────────────────
// The operator's privacy policy, terms and support, which both stores require in the app.

import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { Button } from '../ui/Button';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const LINKS = [
  { name: 'privacy', icon: 'eye-off-outline' },
  { name: 'terms', icon: 'document-text-outline' },
  { name: 'support', icon: 'help-buoy-outline' },
] as const;

function useOperatorLinks(): { icon: IconName; label: string; openLink: () => void }[] {
  const { t } = useTranslation();
  const { operatorUrls } = useServices();
  return LINKS.flatMap(({ name, icon }) => {
    const url = operatorUrls[name];
    if (url === undefined) return [];
    // Not `useOpenLink`, which would route a page on the web app's own host to a screen.
    const openLink = (): void =>
      void Linking.openURL(url).catch(() =>
        showToast({
          text: t('links.openFailed'),
          action: { label: t('links.copy'), onPress: () => copyToClipboard(url) },
        }),
      );
    return { icon, label: t(`settings.operatorLinks.${name}`), openLink };
  });
}

export function OperatorLinkSection(): ReactElement {
  const { t } = useTranslation();
  const links = useOperatorLinks();
  return (
    <>
      {links.length > 0 && <SectionHeader title={t('settings.about')} />}
      <RowGroupCard>
        {links.map(({ icon, label, openLink }) => (
          <ListRow key={label} icon={icon} title={label} onPress={openLink} />
        ))}
      </RowGroupCard>
    </>
  );
}

export function OperatorLinkFooter(): ReactElement | null {
  const links = useOperatorLinks();
  if (links.length === 0) return null;
  return (
    <View style={styles.footer}>
      {links.map(({ label, openLink }) => (
        <Button key={label} isCompact variant="text" label={label} onPress={openLink} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.small },
});
