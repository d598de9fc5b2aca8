// ─── ScreenHeader ────────────────────────────────────────────────────────────
// The bar above a stack screen: back or close, title, subtitle and actions.

import { useNavigationState, useRoute } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { PaneContext } from '@/context/PaneContext';
import { usePageTitle } from '@/hooks/common/usePageTitle';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Stands before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const route = useRoute();
  const pane = use(PaneContext);
  const isFirstRoute = useNavigationState(({ routes }) => routes[0]?.key === route.key);
  // Beside the list, a conversation is the base of its pane.
  const hasBackButton = !isFirstRoute && pane !== 'side' && (pane === 'stack' || route.name !== 'Conversation');
  usePageTitle(title);
  return (
    <View style={[styles.header, { borderBottomColor: usePalette().divider }]}>
      {hasBackButton && <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
      {leading}
      <View style={styles.titles}>
        <ThemedText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1}>
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {actions}
      {pane === 'side' && <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 58,
    marginHorizontal: 11,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, minWidth: 0, paddingHorizontal: spacing.tiny },
});
