import type { Alert } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { formatList } from '../../localization/formatList';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../queries/account';
import { sizes, spacing } from '../../styles/layout';

export function GreetingHeader({ emergencies }: { emergencies: Alert[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSmallScreen = useIsSmallScreen();
  const displayName = useAccount().data?.displayName;
  const firstName = displayName?.split(' ')[0];
  const wearerNames = [...new Set(emergencies.map((alert) => alert.wearerName))];

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant={isSmallScreen ? 'heading' : 'title'} numberOfLines={2}>
          {firstName
            ? t('devices.greeting', { name: firstName })
            : t('devices.greetingWithoutName')}
        </AppText>
        {wearerNames.length > 0 && (
          <AppText variant="label" color="danger">
            {t('devices.mayNeedHelp', {
              count: wearerNames.length,
              names: formatList(wearerNames),
            })}
          </AppText>
        )}
      </View>
      <Touchable label={t('devices.openAccount')} onPress={() => navigation.navigate('Account')}>
        {displayName ? (
          <Avatar name={displayName} size={sizes.touchTarget} />
        ) : (
          <Icon name="account-circle" size={sizes.touchTarget} color="textSecondary" />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
