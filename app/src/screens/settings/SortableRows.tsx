import { useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useRowDrag } from './useRowDrag';
import type { Move, RowDragOptions } from './useRowDrag';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { radii, shadows, sizes } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

interface SortableRowsProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Must reorder `items` in the next render. */
  onMove: (item: Item, toIndex: number) => void;
}

/**
 * Gives each row a drag handle, and a divider below it. Screen readers skip the handles, so a row
 * needs its own accessibility actions.
 */
export function SortableRows<Item>({
  onMove,
  ...listProps
}: SortableRowsProps<Item>): ReactElement {
  const [dropCount, setDropCount] = useState(0);
  return (
    <DragList
      // Remounting clears the drag offsets in the commit that reorders the rows, so nothing flickers.
      key={dropCount}
      {...listProps}
      onMove={(item, toIndex) => {
        setDropCount((count) => count + 1);
        if (listProps.items[toIndex] !== item) onMove(item, toIndex);
      }}
    />
  );
}

function DragList<Item>({
  items,
  getKey,
  renderItem,
  onMove,
}: SortableRowsProps<Item>): ReactElement {
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({});
  const move = useSharedValue<Move>({ fromIndex: 0, toIndex: 0 });
  const rowHeights = items.map((item) => heightsByKey[getKey(item)] ?? 0);

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <DraggableRow
          key={getKey(item)}
          index={index}
          rowHeights={rowHeights}
          move={move}
          onMeasure={(height) =>
            setHeightsByKey((heights) => ({ ...heights, [getKey(item)]: height }))
          }
          onDrop={(toIndex) => onMove(item, toIndex)}
        >
          {renderItem(item, index)}
        </DraggableRow>
      ))}
    </View>
  );
}

interface DraggableRowProps extends PropsWithChildren, RowDragOptions {
  onMeasure: (height: number) => void;
}

function DraggableRow({ onMeasure, children, ...dragOptions }: DraggableRowProps): ReactElement {
  const colors = useColors();
  const { gesture, translateY, isDragged } = useRowDrag(dragOptions);
  const translation = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  return (
    <Animated.View
      onLayout={(event) => onMeasure(event.nativeEvent.layout.height)}
      style={[
        isDragged && [styles.draggedRow, { backgroundColor: colors.primaryContainer }],
        translation,
      ]}
    >
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        {dragOptions.rowHeights.length > 1 && (
          <GestureDetector gesture={gesture}>
            <View aria-hidden testID="drag-handle" style={styles.handle}>
              <Icon name="drag-handle" color="textSecondary" />
            </View>
          </GestureDetector>
        )}
      </View>
      <View style={isDragged && styles.hidden}>
        <Divider />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { zIndex: 1 },
  draggedRow: { ...shadows.floating, zIndex: 1, borderRadius: radii.card },
  hidden: { opacity: 0 },
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  handle: { width: sizes.button, alignItems: 'center', justifyContent: 'center' },
});
