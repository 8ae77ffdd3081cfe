import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useCallback, useRef, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PeriodRow } from './PeriodRow';
import type { OpenEnd } from './periodTexts';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { sharedSheetProps, SheetHandle } from '../../components/sheetParts';
import { Touchable } from '../../components/Touchable';
import type { DayHistory } from '../../domain/history/dayHistory';
import type { Period } from '../../domain/history/periods';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useZones } from '../../queries/zones';
import { spacing } from '../../styles/layout';

/** A drag that first leaves this range vertically moves the sheet; horizontally, the slider. */
const DRAG_SLOP_RANGE: [number, number] = [-8, 8];

interface DaySheetProps extends PropsWithChildren {
  history: DayHistory;
  ongoingPeriod: Period | undefined;
  selectedPeriod: Period | undefined;
  collapsedHeight: number;
  onContentHeightChange: (height: number) => void;
  onSelect: (period: Period) => void;
}

/** Lists the day's periods below `children`. */
export function DaySheet({
  history,
  ongoingPeriod,
  selectedPeriod,
  collapsedHeight,
  onContentHeightChange,
  onSelect,
  children,
}: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, timeZone } = useCurrentDevice();
  const zones = useZones(id).data;
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const showOnMap = useCallback(
    (period: Period) => {
      onSelect(period);
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      sheetRef.current?.collapse();
    },
    [onSelect],
  );

  function getOpenEnd(period: Period): OpenEnd | undefined {
    const isOvernight = period === history.overnightStay;
    if (period === ongoingPeriod) return isOvernight ? 'both' : 'end';
    // "Until 9:18" says that the wearer left then.
    return isOvernight && history.periods[1]?.kind === 'trip' ? 'start' : undefined;
  }

  return (
    <BottomSheet
      {...sharedSheetProps}
      ref={sheetRef}
      handleComponent={null}
      snapPoints={[collapsedHeight, '100%']}
      enableDynamicSizing={false}
      animateOnMount={false}
      activeOffsetY={DRAG_SLOP_RANGE}
      failOffsetX={DRAG_SLOP_RANGE}
      onChange={(snapIndex) => setIsExpanded(snapIndex === 1)}
    >
      <BottomSheetFlatList
        ref={listRef}
        data={history.periods}
        keyExtractor={({ kind, startMs }) => `${kind}:${startMs}`}
        renderItem={({ item: period }) => (
          <PeriodRow
            period={period}
            openEnd={getOpenEnd(period)}
            zones={zones}
            timeZone={timeZone}
            isSelected={period === selectedPeriod}
            onPress={showOnMap}
          />
        )}
        onContentSizeChange={(_width, height) => onContentHeightChange(height)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.header}>
            <Touchable
              label={isExpanded ? t('history.collapseSheet') : t('history.expandSheet')}
              hitSlop={{ bottom: spacing.xl }}
              onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
            >
              <SheetHandle />
            </Touchable>
            {children}
          </View>
        }
        ListFooterComponent={
          history.outlierCount > 0 ? (
            <AppText variant="secondary" color="textSecondary" style={styles.footer}>
              {t('history.outliers', { count: history.outlierCount })}
            </AppText>
          ) : undefined
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});
