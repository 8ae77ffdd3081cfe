import { formatPhone } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { ICON_TILE_SIZE } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../queries/account';
import type { Caregiver } from '../../queries/members';
import { sizes, spacing } from '../../styles/layout';

interface UnlistedCaregiverRowProps {
  caregiver: Caregiver;
  onAllow: (phone: string) => void;
}

/** A caregiver whose calls the device does not answer by itself. */
export function UnlistedCaregiverRow({
  caregiver,
  onAllow,
}: UnlistedCaregiverRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useCurrentDevice();
  const isSmallScreen = useIsSmallScreen();
  const { accountId, displayName: name, phone } = caregiver;
  const isOwnRow = useAccount().data?.id === accountId;
  const avatar = <Avatar name={name} />;

  if (phone === null) {
    return (
      <ListRow
        leading={avatar}
        title={name}
        details={[
          isOwnRow ? t('settings.autoAnswer.ownNoPhone') : t('settings.autoAnswer.noPhone'),
        ]}
        onPress={isOwnRow ? () => navigation.navigate('EditProfile') : undefined}
      />
    );
  }

  const allowButton = role === 'owner' && (
    <Touchable
      label={t('settings.autoAnswer.allowLabel', { name })}
      onPress={() => onAllow(phone)}
      style={[styles.allowButton, isSmallScreen && styles.stackedButton]}
    >
      <Chip icon="add" tone="primarySolid" text={t('settings.autoAnswer.allow')} />
    </Touchable>
  );
  return (
    <View>
      <ListRow
        leading={avatar}
        title={name}
        details={[formatPhone(phone)]}
        trailing={!isSmallScreen && allowButton}
      />
      {isSmallScreen && allowButton}
    </View>
  );
}

const styles = StyleSheet.create({
  allowButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  stackedButton: {
    alignSelf: 'flex-start',
    marginLeft: spacing.lg + ICON_TILE_SIZE + spacing.md,
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
  },
});
