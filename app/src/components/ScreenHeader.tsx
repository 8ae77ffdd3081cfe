import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { spacing } from '../styles/layout';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Replaces going back to the previous screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSmallScreen = useIsSmallScreen();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant={isSmallScreen ? 'subheading' : 'heading'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.page,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, marginRight: spacing.sm },
});
