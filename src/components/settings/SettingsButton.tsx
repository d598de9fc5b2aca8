// ─── SettingsButton ──────────────────────────────────────────────────────────
// The user's avatar, which opens Settings.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '@/context/ServicesContext';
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
