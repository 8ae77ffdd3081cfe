import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import type { Tone } from '../styles/colors';
import { spacing } from '../styles/layout';

interface ScreenIntroProps {
  /** Left out on a small screen, so that the first field stays in view. */
  illustration?: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
}

/** Says, at the top of a screen, what it is for. */
export function ScreenIntro({
  illustration,
  tone,
  title,
  message,
}: ScreenIntroProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  if (illustration && !isSmallScreen) {
    return <EmptyState illustration={illustration} tone={tone} title={title} message={message} />;
  }
  return (
    <View style={styles.texts}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText variant={isSmallScreen ? 'secondary' : 'body'} color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
