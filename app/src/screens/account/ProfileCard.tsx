import { formatPhone } from '@nearwell/shared';
import type { Account } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/layout';

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <View style={styles.profile}>
        <Avatar name={account.displayName} size={72} />
        <AppText variant="subheading" isCentered>
          {account.displayName}
        </AppText>
        <View style={styles.details}>
          <AppText variant="secondary" color="textSecondary" isCentered>
            {account.email}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isCentered>
            {account.phone ? formatPhone(account.phone) : t('account.profile.noPhone')}
          </AppText>
        </View>
      </View>
      <Divider />
      <Button
        variant="text"
        label={t('account.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  details: { alignSelf: 'stretch' },
});
