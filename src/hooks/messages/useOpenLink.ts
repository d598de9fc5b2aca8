// ─── useOpenLink ─────────────────────────────────────────────────────────────
// Opens a link from a message: the app's own inside the app, any other through the system.

import { CommonActions, useLinkBuilder } from '@react-navigation/native';
import { Linking } from 'react-native';
import { getAppPath, getSiteName, isMisleadingLabel, isOpenableUrl } from '@domain/messages/linkUrls';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { copyToClipboard } from '../common/copyToClipboard';
import { useRootNavigation } from '../common/useRootNavigation';

/** `label` is the text that the user pressed. When it names another site than `url`, a confirmation is shown first. */
export function useOpenLink(): (url: string, label?: string) => void {
  const { t } = useTranslation();
  const { webUrl } = useServices();
  const navigation = useRootNavigation();
  const { buildAction } = useLinkBuilder();

  const openAppPath = (path: string): void => {
    const action = buildAction(path);
    if (action.type !== 'RESET') return navigation.dispatch(action);
    // A path that needs several screens yields a reset, after which Back would not return to the message.
    for (const { name, params } of action.payload?.routes.slice(1) ?? [])
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
  };

  const openLink = async (url: string, label: string): Promise<void> => {
    if (!isOpenableUrl(url)) throw new Error(`The scheme of url ${url} is not allowed`);
    const appPath = getAppPath(url, webUrl);
    if (appPath !== null) return openAppPath(appPath);
    const isConfirmed =
      !isMisleadingLabel(label, url) ||
      (await requestConfirmation({
        title: t('links.misleadingTitle'),
        description: t('links.misleadingDescription', { destination: getSiteName(url) ?? url }),
        confirmLabel: t('links.open'),
      }));
    if (isConfirmed) await Linking.openURL(url.replace(/^\w+/, (scheme) => scheme.toLowerCase()));
  };

  return (url, label = '') =>
    void openLink(url, label).catch(() =>
      showToast({
        text: t('links.openFailed'),
        action: { label: t('links.copy'), onPress: () => copyToClipboard(url) },
      }),
    );
}
