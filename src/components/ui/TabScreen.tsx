// ─── TabScreen ───────────────────────────────────────────────────────────────
// The large title, actions and content column of a tab.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageTitle } from '@/hooks/common/usePageTitle';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { ConnectionNotice } from './ConnectionNotice';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface TabScreenProps {
  title: string;
  /** Makes the title a button that opens a menu. */
  titleMenu?: { label: string; badge?: ReactNode; onPress: () => void };
  actions?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, titleMenu, actions, children }: TabScreenProps): ReactElement {
  usePageTitle(title);
  const titleText = (
    <ThemedText role="heading" variant="title" numberOfLines={1} style={styles.title}>
      {title}
    </ThemedText>
  );
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        {titleMenu ? (
          <Touchable aria-label={titleMenu.label} onPress={titleMenu.onPress} style={styles.titleButton}>
            {titleText}
            <Icon name="chevron-down" />
            {titleMenu.badge}
          </Touchable>
        ) : (
          titleText
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      <ConnectionNotice style={styles.notice} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.screenEdge },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    minHeight: 54,
  },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.small,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: radii.small,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  notice: { marginBottom: spacing.tiny },
});
