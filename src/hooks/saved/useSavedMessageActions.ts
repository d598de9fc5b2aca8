// ─── useSavedMessageActions ──────────────────────────────────────────────────
// The entries of the message menu that save a message and set a reminder.

import { useTranslation } from 'react-i18next';
import type { MessageKey } from '@domain/messages/message';
import { showToast, type MenuAction } from '@/context/overlayStore';
import { useRootNavigation } from '../common/useRootNavigation';
import { useSavedMessages } from './useSavedMessages';

export function useSavedMessageActions(): (key: MessageKey) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { findSavedMessage, saveMessage, removeSavedMessage } = useSavedMessages();
  return (key) => {
    const savedMessage = findSavedMessage(key);
    return [
      savedMessage
        ? { label: t('saved.remove'), icon: 'bookmark', onPress: () => removeSavedMessage(savedMessage) }
        : {
            label: t('common.save'),
            icon: 'bookmark-outline',
            onPress: () =>
              saveMessage(key, null).then((isApplied) => isApplied && showToast({ text: t('saved.added') })),
          },
      { label: t('saved.remind'), icon: 'alarm-outline', onPress: () => navigation.navigate('ReminderEdit', key) },
    ];
  };
}
