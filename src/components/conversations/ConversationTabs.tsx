// ─── ConversationTabs ────────────────────────────────────────────────────────
// The tabs below a conversation's header. There is no tab bar while Messages is the only tab.

import { Suspense, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ParseKeys } from 'i18next';
import { usePalette } from '@/context/PaletteContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { Spinner } from '../ui/StateViews';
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
  onSelect: (name: string | undefined) => void;
  /** The Messages tab. It is unmounted behind another tab, so that nothing is marked read. */
  children: ReactNode;
}

export function ConversationTabs({
  conversation,
  tabs,
  selectedName,
  onSelect,
  children,
}: ConversationTabsProps): ReactElement {
  const { t } = useTranslation();
  const { link } = usePalette();
  const selectedTab = tabs.find(({ name }) => name === selectedName);
  return (
    <>
      {tabs.length > 0 && (
        <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} style={styles.bar}>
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
      )}
      {selectedTab ? (
        <Suspense fallback={<Spinner />}>
          <selectedTab.Content conversation={conversation} />
        </Suspense>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: spacing.small },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: spacing.small,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
});
