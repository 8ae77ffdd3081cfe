import { formatDistance } from '@nearwell/shared';
import type { Zone } from '@nearwell/shared';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getLocale } from '../../localization/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/layout';

interface ZoneRowProps {
  zone: Zone;
  isOccupied: boolean;
}

/** Unlike a ListRow's trailing chip, "Here now" moves under a long name instead of squeezing it. */
export const ZoneRow = memo(function ZoneRow({ zone, isOccupied }: ZoneRowProps) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const navigation = useAppNavigation();
  const radiusText = formatDistance(zone.radiusM, getLocale());
  const details = `${radiusText} · ${t(`zones.notifications.${getNotificationMode(zone)}`)}`;

  return (
    <Touchable
      label={[zone.name, isOccupied && t('zones.hereNow'), details].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ZoneEditor', { zoneId: zone.id })}
      style={styles.row}
    >
      {!isNarrowScreen && <IconTile icon="place" tone={isOccupied ? 'primarySolid' : 'primary'} />}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="label" style={styles.name}>
            {zone.name}
          </AppText>
          {isOccupied && <Chip tone="primary" text={t('zones.hereNow')} />}
        </View>
        <AppText variant="secondary" color="textSecondary">
          {details}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
});

function getNotificationMode({
  notifyEntry,
  notifyExit,
}: Zone): 'both' | 'entry' | 'exit' | 'none' {
  if (notifyEntry) return notifyExit ? 'both' : 'entry';
  return notifyExit ? 'exit' : 'none';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { maxWidth: '100%' },
});
