// ─── ScreenHeader ────────────────────────────────────────────────────────────
// The bar above a stack screen: back or close, title, subtitle and actions.

import { useNavigationState, useRoute } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { PaneContext } from '@/context/PaneContext';
import { useTranslation } from '@/context/TranslationContext';
import { usePageTitle } from '@/hooks/common/usePageTitle';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Text runs that follow the subtitle and can contain links. The subtitle is then outside the title's button. */
  subtitleSuffix?: ReactNode;
  /** Makes the title and subtitle a button. */
  titleAction?: { label: string; onPress: () => void };
  /** Replaces the back button's icon and name. */
  backButton?: { icon: IconName; label: string };
  /** Rendered before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** False when a tab bar with its own line follows. */
  hasDivider?: boolean;
}

function HeaderTitles({ title, subtitle, subtitleSuffix, titleAction }: ScreenHeaderProps): ReactElement {
  if (subtitleSuffix !== undefined) {
    return (
      <View style={styles.linkedTitles}>
        <HeaderTitles title={title} subtitle={'\u00A0'} titleAction={titleAction} />
        <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1} style={styles.linkedSubtitle}>
          {subtitle} · {subtitleSuffix}
        </ThemedText>
      </View>
    );
  }
  const texts = (
    <>
      <View style={styles.titleLine}>
        <ThemedText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </ThemedText>
        {titleAction && <Icon name="chevron-forward" size={14} tone="secondaryText" />}
      </View>
      {subtitle ? (
        <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1}>
          {subtitle}
        </ThemedText>
      ) : null}
    </>
  );
  if (!titleAction) return <View style={styles.titles}>{texts}</View>;
  return (
    <Touchable
      aria-label={titleAction.label}
      accessibilityHint={title}
      onPress={titleAction.onPress}
      style={styles.titles}
    >
      {texts}
    </Touchable>
  );
}

export function ScreenHeader({
  backButton,
  leading,
  actions,
  hasDivider = true,
  ...titleProps
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const route = useRoute();
  const pane = use(PaneContext);
  const isFirstRoute = useNavigationState(({ routes }) => routes[0]?.key === route.key);
  // Beside the list, a conversation is the base of its pane.
  const hasBackButton = !isFirstRoute && pane !== 'side' && (pane === 'stack' || route.name !== 'Conversation');
  usePageTitle(titleProps.title);
  return (
    <View style={[styles.header, { borderBottomColor: usePalette().divider }, !hasDivider && styles.undivided]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          repeatGroup="back"
          {...backButton}
          onPress={() => navigation.goBack()}
        />
      )}
      {leading}
      <HeaderTitles {...titleProps} />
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
  undivided: { minHeight: 50, paddingTop: 6, borderBottomWidth: 0 },
  titles: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.small,
  },
  linkedTitles: { flex: 1, flexDirection: 'row', minWidth: 0 },
  // Covers the button's blank second line.
  linkedSubtitle: { position: 'absolute', start: 0, bottom: 2, paddingHorizontal: spacing.tiny },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
});
