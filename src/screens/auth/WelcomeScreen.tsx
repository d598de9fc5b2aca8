// ─── WelcomeScreen ───────────────────────────────────────────────────────────
// The first screen of a signed-out user: the ways to sign in.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, Image } from 'react-native';
import { OperatorLinkFooter } from '@/components/settings/OperatorLinks';
import { Button } from '@/components/ui/Button';
import { GlassCard } from '@/components/ui/GlassCard';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ThemedText } from '@/components/ui/ThemedText';
import { InviteSummary } from '@/components/workspaces/InviteSummary';
import { useTranslation } from '@/context/TranslationContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { usePendingInvite } from '@/hooks/workspaces/useInvitePreview';
import { radii, spacing, shadows } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import logoImage from '../../../assets/logo.png';

/** The app's icon. */
function BrandLogo({ size }: { size: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.25 };
  return (
    <View aria-hidden style={[styles.logo, shape]}>
      <Image source={logoImage} style={shape} />
    </View>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const endReason = useSessionState((state) => state.endReason);
  const { code: inviteCode, preview } = usePendingInvite();
  const offersSignUpFirst = preview?.ssoDomain === null;
  const openSignUp = (): void => navigation.navigate('SignUp');
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.column}>
        <View style={[styles.brand, !isWide && styles.growing]}>
          <BrandLogo size={104} />
          <ThemedText role="heading" variant="display" style={styles.name}>
            {t('common.appName')}
          </ThemedText>
          <ThemedText tone="secondaryText" style={styles.tagline}>
            {t('auth.tagline')}
          </ThemedText>
        </View>
        {endReason !== null && <NoticeBanner icon="log-out-outline" text={t(`auth.endReasons.${endReason}`)} />}
        {inviteCode !== undefined && (
          <InviteSummary code={inviteCode}>
            {({ ssoDomain }) =>
              ssoDomain === null ? (
                <Button label={t('auth.createAccount')} onPress={openSignUp} />
              ) : (
                <Button
                  icon="business-outline"
                  label={t('workspaces.invite.useSso')}
                  onPress={() => navigation.navigate('SsoSignIn', { domain: ssoDomain, inviteCode })}
                />
              )
            }
          </InviteSummary>
        )}
        <GlassCard style={styles.options}>
          {offersSignUpFirst && <ThemedText tone="secondaryText">{t('workspaces.invite.signInHint')}</ThemedText>}
          <Button
            variant={preview ? 'secondary' : 'primary'}
            icon="qr-code-outline"
            label={t('security.scanner.title')}
            onPress={() => navigation.navigate('LoginCodeScanner')}
          />
          <Button
            variant="secondary"
            icon="business-outline"
            label={t('sso.title')}
            onPress={() => navigation.navigate('SsoSignIn')}
          />
          <Button
            variant="secondary"
            icon="mail-outline"
            label={t('auth.emailSignIn')}
            onPress={() => navigation.navigate('EmailSignIn')}
          />
          {!offersSignUpFirst && (
            <View style={styles.signUp}>
              <ThemedText>{t('auth.newHere')}</ThemedText>
              <Button variant="text" label={t('auth.createAccount')} onPress={openSignUp} />
            </View>
          )}
        </GlassCard>
        <OperatorLinkFooter />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: 20,
    paddingBottom: 36,
  },
  // On a phone the options stay at the bottom, for one-handed use.
  growing: { flexGrow: 1 },
  brand: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.large },
  name: { marginTop: spacing.large },
  tagline: { maxWidth: 260, marginTop: spacing.tiny, textAlign: 'center', fontSize: 16 },
  options: { gap: spacing.medium, padding: 20, borderRadius: radii.extraLarge },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.tiny,
    marginBottom: -spacing.medium,
  },
  logo: { alignSelf: 'center', boxShadow: shadows.glow },
});
