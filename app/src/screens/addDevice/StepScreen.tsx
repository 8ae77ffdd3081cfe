import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STEP_NAMES } from './steps';
import type { StepName } from './steps';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { radii } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

interface StepScreenProps extends PropsWithChildren {
  step: StepName;
  renderIllustration?: (height: number) => ReactElement;
  onSubmit: () => void;
  isSubmitting?: boolean;
  error?: Error | null;
}

/** The frame of one pairing step: its progress and the button that moves on. */
export function StepScreen({
  step,
  renderIllustration,
  onSubmit,
  isSubmitting,
  error = null,
  children,
}: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isSmallScreen = useIsSmallScreen();
  const illustrationHeight = isSmallScreen ? 104 : 170;
  // On a small screen, the error and the illustration together would push a field out of view.
  const hasRoomForIllustration = !(isSmallScreen && error);
  const stepNumber = STEP_NAMES.indexOf(step) + 1;
  const stepCount = STEP_NAMES.length;

  return (
    <FormScreen
      title={t('addDevice.title')}
      subtitle={t('addDevice.progress', { stepNumber, stepCount })}
      error={error}
      actions={
        <Button
          label={stepNumber === stepCount ? t('addDevice.finish') : t('addDevice.continue')}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <View style={styles.progress}>
        {STEP_NAMES.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index < stepNumber ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
      {renderIllustration && hasRoomForIllustration && (
        <View
          aria-hidden
          style={[styles.illustration, { backgroundColor: colors.primaryContainer }]}
        >
          {renderIllustration(illustrationHeight)}
        </View>
      )}
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
  illustration: { alignItems: 'center', overflow: 'hidden', borderRadius: radii.card },
});
