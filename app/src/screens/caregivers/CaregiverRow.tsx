import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatEmail } from './formatEmail';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Chip, ChipRow } from '../../components/Chip';
import type { ChipProps } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../queries/account';
import type { Caregiver } from '../../queries/members';
import { spacing } from '../../styles/layout';

interface CaregiverRowProps {
  caregiver: Caregiver;
  onPress?: () => void;
}

export function CaregiverRow({ caregiver, onPress }: CaregiverRowProps): ReactElement {
  const { t } = useTranslation();
  const { accountId, displayName: name, invitedEmail: email, role, receivesPushes } = caregiver;
  const title = useAccount().data?.id === accountId ? t('caregivers.ownName', { name }) : name;

  const chips: ChipProps[] = [];
  if (role === 'owner')
    chips.push({ icon: 'verified-user', tone: 'primary', text: t('caregivers.owner') });
  if (!receivesPushes)
    chips.push({ icon: 'notifications-off', tone: 'warning', text: t('caregivers.alertsOff') });

  const content = (
    <View style={styles.row}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <View>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatEmail(email)}
          </AppText>
        </View>
        {chips.length > 0 && (
          <ChipRow>
            {chips.map((chip) => (
              <Chip key={chip.text} {...chip} />
            ))}
          </ChipRow>
        )}
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </View>
  );

  if (!onPress) return content;
  return (
    <Touchable
      label={[title, email, ...chips.map((chip) => chip.text)].join(', ')}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm },
  chevron: { alignSelf: 'center' },
});
