// ─── KeyboardShortcutsScreen ─────────────────────────────────────────────────
// Lists the browser's keyboard shortcuts, with the key names of the user's system.

import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { GlassCard } from '@/components/ui/GlassCard';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';
import { KEY_BINDINGS } from '@/config/keyBindings';
import { useTranslation } from '@/context/TranslationContext';
import { radii, spacing } from '@/theme/tokens';
import { listKeyLabels } from '@/utils/formatKeyBinding';

const GROUP_NAMES = ['navigation', 'composer', 'formatting', 'messages', 'catchUp'] as const;

type ActionName = {
  [Group in keyof typeof KEY_BINDINGS]: keyof (typeof KEY_BINDINGS)[Group];
}[keyof typeof KEY_BINDINGS];

function KeyCaps({ binding }: { binding: string }): ReactElement {
  return (
    <View style={styles.keys}>
      {listKeyLabels(binding).map((key) => (
        <GlassCard key={key} fill="field" style={styles.key}>
          <ThemedText variant="secondaryStrong">{key}</ThemedText>
        </GlassCard>
      ))}
    </View>
  );
}

export function KeyboardShortcutsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen isFocusable title={t('keyboard.title')}>
      {GROUP_NAMES.map((groupName) => (
        <Fragment key={groupName}>
          <SectionHeader title={t(`keyboard.groups.${groupName}`)} />
          <RowGroupCard>
            {(Object.entries(KEY_BINDINGS[groupName]) as [ActionName, string][]).map(([actionName, binding]) => (
              <ListRow
                key={actionName}
                title={t(`keyboard.actions.${actionName}`)}
                titleLineCount={3}
                trailing={<KeyCaps binding={binding} />}
              />
            ))}
          </RowGroupCard>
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
