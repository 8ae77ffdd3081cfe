import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PendantIllustration } from '../../components/PendantIllustration';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { radii, shadows, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

const MIN_SIZE = 88;
const MAX_WIDTH_RATIO = 0.8;
/** In a smaller drawing the badge would cover the pendant. */
const MIN_SIZE_WITH_BADGE = 220;

/** The pendant, as large as the free height of the screen allows. */
export function WelcomeIllustration({ hasBadge }: { hasBadge: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [freeHeight, onLayout] = useLayoutHeight();
  const size = Math.min(freeHeight, useWindowDimensions().width * MAX_WIDTH_RATIO);

  return (
    <View aria-hidden onLayout={onLayout} style={styles.area}>
      <View style={styles.drawing}>
        <PendantIllustration size={size} />
        {hasBadge && size >= MIN_SIZE_WITH_BADGE && (
          <View
            style={[styles.badge, { backgroundColor: colors.surface, borderColor: colors.border }]}
          >
            <Icon name="home" size={20} color="primary" />
            <AppText variant="secondaryBold" allowFontScaling={false}>
              {t('auth.welcome.atHome')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that its size does not feed back into the measured height.
  drawing: { position: 'absolute' },
  badge: {
    ...shadows.floating,
    position: 'absolute',
    top: '69%',
    left: -spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.field,
  },
});
