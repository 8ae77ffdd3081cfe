import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NO_PADDING } from './viewport';
import type { MapProps } from '../../services/map';
import { spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Takes the map's place in a build that cannot mount one. */
export function UnavailableMap({ padding = NO_PADDING }: MapProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().surfaceMuted;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        { backgroundColor, paddingTop: padding.top, paddingBottom: padding.bottom },
      ]}
    >
      <Icon name="map" size={32} color="textSecondary" />
      <AppText variant="label" isCentered>
        {t('map.unavailable.title')}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('map.unavailable.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
});
