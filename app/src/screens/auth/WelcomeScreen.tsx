import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Logo } from './Logo';
import { WelcomeIllustration } from './WelcomeIllustration';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFooter } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../styles/layout';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const wasEndedByServer = useSessionStore(
    (session) => session.status === 'signed_out' && session.wasEndedByServer,
  );

  return (
    <Screen background="surface">
      <ScrollView
        contentContainerStyle={[styles.content, !isSmallScreen && styles.spaciousContent]}
      >
        <View style={styles.brand}>
          <Logo size={38} />
          <AppText variant="heading">{t('common.appName')}</AppText>
        </View>
        {wasEndedByServer && <SignedOutNotice />}
        {/* A caregiver who expected the map could take the badge for the wearer's position. */}
        <WelcomeIllustration hasBadge={!wasEndedByServer} />
        <View style={styles.texts}>
          <AppText role="heading" variant={isSmallScreen ? 'heading' : 'title'} isCentered>
            {t('auth.welcome.title')}
          </AppText>
          {!wasEndedByServer && (
            <AppText
              variant={isSmallScreen ? 'secondary' : 'body'}
              color="textSecondary"
              isCentered
            >
              {t('auth.welcome.message')}
            </AppText>
          )}
        </View>
      </ScrollView>
      <ScreenFooter background="surface">
        <Button
          variant={wasEndedByServer ? 'outline' : 'primary'}
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant={wasEndedByServer ? 'primary' : 'outline'}
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ScreenFooter>
    </Screen>
  );
}

function SignedOutNotice(): ReactElement {
  const { t } = useTranslation();
  const message = t('auth.welcome.signedOutMessage');
  useAnnouncement(message);
  return (
    <Notice
      icon="notifications-off"
      tone="warning"
      title={t('auth.welcome.signedOutTitle')}
      message={message}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  spaciousContent: { gap: spacing.page, paddingTop: spacing.xl, paddingBottom: spacing.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  texts: { maxWidth: 320, alignSelf: 'center', gap: 10 },
});
