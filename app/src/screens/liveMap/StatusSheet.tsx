import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { StatusSummary } from './StatusSummary';
import { TodaysAlerts } from './TodaysAlerts';
import { sharedSheetProps, SheetHandle } from '../../components/sheetParts';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../styles/layout';

interface StatusSheetProps {
  collapsedHeight: number;
  expandedHeight: number;
  /** Reports the height that shows the whole status. */
  onStatusLayout: (event: LayoutChangeEvent) => void;
}

/** Collapsed, it shows the wearer's status; expanded, also today's alerts. */
export function StatusSheet({
  collapsedHeight,
  expandedHeight,
  onStatusLayout,
}: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <BottomSheet
      {...sharedSheetProps}
      ref={sheetRef}
      handleComponent={null}
      snapPoints={[collapsedHeight, expandedHeight]}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={(snapIndex) => setIsExpanded(snapIndex === 1)}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <View onLayout={onStatusLayout}>
          <Touchable
            label={isExpanded ? t('liveMap.collapseSheet') : t('liveMap.expandSheet')}
            style={styles.handle}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
          >
            <SheetHandle />
          </Touchable>
          <StatusSummary />
        </View>
        <TodaysAlerts />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
  // The touch target reaches over the top of the status.
  handle: { zIndex: 1, paddingBottom: spacing.xl, marginBottom: -spacing.xl },
});
