// ─── KeyboardShortcutsScreen ─────────────────────────────────────────────────
// Lists the browser's keyboard shortcuts, with the key names of the user's system.

import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { GlassCard } from '@/components/ui/GlassCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';
import { KEY_BINDINGS } from '@/config/keyBindings';
import { radii, spacing } from '@/theme/tokens';

const GROUP_NAMES = ['navigation', 'composer'] as const;

type ActionName = keyof typeof KEY_BINDINGS.navigation | keyof typeof KEY_BINDINGS.composer;

function KeyCaps({ binding }: { binding: string }): ReactElement {
  const { t } = useTranslation();
  const isApple = Platform.OS === 'web' && /Mac|iPhone|iPad/.test(navigator.platform);
  const keyLabels: Record<string, string> = {
    ...t('keyboard.keys', { returnObjects: true }),
    ...(isApple && t('keyboard.macKeys', { returnObjects: true })),
  };
  return (
    <View style={styles.keys}>
      {binding.split('+').map((key) => (
        <GlassCard key={key} fill="field" style={styles.key}>
          <ThemedText variant="secondaryStrong">{keyLabels[key] ?? key}</ThemedText>
        </GlassCard>
      ))}
    </View>
  );
}

export function KeyboardShortcutsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('keyboard.title')}>
      {GROUP_NAMES.map((groupName) => (
        <Fragment key={groupName}>
          <SectionHeader title={t(`keyboard.groups.${groupName}`)} />
          {(Object.entries(KEY_BINDINGS[groupName]) as [ActionName, string][]).map(([actionName, binding]) => (
            <ListRow
              key={actionName}
              title={t(`keyboard.actions.${actionName}`)}
              titleLineCount={3}
              trailing={<KeyCaps binding={binding} />}
            />
          ))}
        </Fragment>
      ))}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: spacing.tiny },
  key: {
    minWidth: 30,
    alignItems: 'center',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.small,
  },
});
