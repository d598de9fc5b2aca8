// ─── ConversationTabs ────────────────────────────────────────────────────────
// The tabs below a conversation's header.

import { type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ParseKeys } from 'i18next';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

export interface ConversationTab {
  /** The value of the route's `tab` parameter. */
  name: string;
  labelKey: ParseKeys;
  Content: ComponentType<{ conversation: ConversationListItem }>;
}

interface ConversationTabsProps {
  conversation: ConversationListItem;
  /** The tabs after Messages. */
  tabs: readonly ConversationTab[];
  selectedName: string | undefined;
  /** Rendered below the tab bar. */
  banner: ReactNode;
  onSelect: (name: string | undefined) => void;
  /** The Messages tab. It is unmounted behind another tab, so that nothing is marked read. */
  children: ReactNode;
}

export function ConversationTabs({
  conversation,
  tabs,
  selectedName,
  banner,
  onSelect,
  children,
}: ConversationTabsProps): ReactElement {
  const { t } = useTranslation();
  const { link, divider } = usePalette();
  const selectedTab = tabs.find(({ name }) => name === selectedName);
  return (
    <>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        aria-label={t('conversations.tabs')}
        style={[styles.bar, { borderBottomColor: divider }]}
      >
        {[undefined, ...tabs].map((tab) => (
          <Touchable
            key={tab?.name ?? ''}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab?.name)}
            style={[styles.tab, tab === selectedTab && { borderBottomColor: link }]}
          >
            <ThemedText variant="secondaryStrong" tone={tab === selectedTab ? 'text' : 'secondaryText'}>
              {t(tab?.labelKey ?? 'conversations.messagesTab')}
            </ThemedText>
          </Touchable>
        ))}
      </ScrollView>
      {banner}
      {selectedTab ? (
        <View role="tabpanel" style={styles.panel}>
          <selectedTab.Content conversation={conversation} />
        </View>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: 11, borderBottomWidth: 1 },
  panel: { flex: 1, paddingHorizontal: spacing.screenEdge, paddingTop: spacing.tiny },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginStart: spacing.tiny,
    marginEnd: spacing.medium,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
});
