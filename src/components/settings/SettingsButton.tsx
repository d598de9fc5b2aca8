// ─── SettingsButton ──────────────────────────────────────────────────────────
// The user's avatar, which opens Settings.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { radii } from '@/theme/tokens';
import { PresenceAvatar } from '../people/PresenceAvatar';
import { Touchable } from '../ui/Touchable';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={t('settings.title')}
      onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
      style={styles.button}
    >
      <PresenceAvatar userId={useSession().userId} size={38} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 3, borderRadius: radii.full },
});
