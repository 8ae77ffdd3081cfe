import type { Alert } from '@nearwell/shared';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AlertActions } from './AlertActions';
import { AlertFacts } from './AlertFacts';
import { OpenEmergencyHeadline, PendingFallHeadline } from './EmergencyHeadlines';
import { OpenTimer } from './OpenTimer';
import { OtherEmergencies } from './OtherEmergencies';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ConnectionBanner } from '../../components/StatusBanners';
import { useAppNavigation } from '../../navigation/routes';
import { useAcknowledgeAlert, useOtherEmergencies } from '../../queries/alerts';
import { spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

/** How far the first card reaches into the colored area. */
const CARD_OVERLAP = 64;
/** Past this scroll offset the wearer's name has left the view, so the top bar repeats it. */
const NAME_HIDDEN_OFFSET = 40;

interface EmergencyViewProps {
  alert: Alert;
  dataUpdatedAt: number;
}

/** The full-screen view of a pending or open SOS or fall. Closing it does not acknowledge it. */
export function EmergencyView({ alert, dataUpdatedAt }: EmergencyViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const pageFill = { backgroundColor: useColors().background };
  const [isNameHidden, setIsNameHidden] = useState(false);
  const isPending = alert.state === 'pending';
  const acknowledgement = useAcknowledgeAlert(alert);
  // After a failed acknowledgement the footer also reports the connection, and the two notices
  // together would push the position out of view.
  const hasRoomForBanner = !acknowledgement.isError;
  const scrollViewRef = useRef<ScrollView>(null);
  const newestOtherAlertId = useOtherEmergencies(alert.id)[0]?.id;

  useEffect(() => {
    // Another emergency appears as a strip at the top, which may be scrolled out of view.
    if (newestOtherAlertId) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [newestOtherAlertId]);

  return (
    <Screen background={isPending ? 'pendingFall' : 'emergency'}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.topBar}>
        <IconButton
          icon="close"
          color="onEmergency"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <AppText variant="subheading" color="onEmergency" numberOfLines={1} style={styles.name}>
          {isNameHidden && alert.wearerName}
        </AppText>
        {!isPending && <OpenTimer openedAt={alert.fallDeadlineAt ?? alert.createdAt} />}
      </View>

      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
        contentContainerStyle={styles.fill}
      >
        <View style={styles.hero}>
          <OtherEmergencies alertId={alert.id} />
          {isPending ? (
            <PendingFallHeadline alert={alert} />
          ) : (
            <OpenEmergencyHeadline alert={alert} />
          )}
          {hasRoomForBanner && <ConnectionBanner dataUpdatedAt={dataUpdatedAt} />}
        </View>
        <View style={[styles.fill, pageFill]}>
          <View style={styles.facts}>
            <AlertFacts alert={alert} />
          </View>
        </View>
      </ScrollView>

      <ScreenFooter>
        <AlertActions alert={alert} acknowledgement={acknowledgement} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: spacing.page,
    paddingTop: spacing.xs,
  },
  name: { flex: 1, marginRight: spacing.sm },
  hero: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingBottom: CARD_OVERLAP + spacing.page,
  },
  facts: {
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.md,
  },
});
