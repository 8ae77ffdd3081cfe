import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { tones } from '../../styles/colors';
import { radii, shadows, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

/** At a larger scale the hint would cover the map that it describes. */
const MAX_HINT_FONT_SCALE = 1.3;

interface CenterHintProps {
  hasCenter: boolean;
  /** True after an attempt to save without a center. */
  hasError: boolean;
}

export function CenterHint({ hasCenter, hasError }: CenterHintProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { lastFix } = useCurrentDevice();
  const { foreground, background } = hasError ? tones.danger : tones.inverse;

  function getText(): string {
    if (hasError) return t('zones.editor.hints.centerRequired');
    if (hasCenter) return t('zones.editor.hints.moveCenter');
    return lastFix ? t('zones.editor.hints.setCenter') : t('zones.editor.hints.noPosition');
  }

  const text = getText();
  useAnnouncement(text);

  return (
    <View style={[styles.hint, { backgroundColor: colors[background] }]}>
      {hasError && <Icon name="error" size={20} color={foreground} />}
      <AppText
        variant="secondaryBold"
        color={foreground}
        maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...shadows.floating,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 42,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
