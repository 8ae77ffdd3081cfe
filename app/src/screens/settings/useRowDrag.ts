import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getRestingOffset, getShiftOffset, getTargetIndex } from './dragGeometry';

/** Under the scroll threshold of Android (8 dp) and iOS (10 pt), so that the drag activates first. */
const ACTIVATION_DISTANCE = 4;
const TIMING = { duration: 150 };

/** The move that a drop would make now. The indexes are equal while there is none. */
export interface Move {
  fromIndex: number;
  toIndex: number;
}

export interface RowDragOptions {
  index: number;
  rowHeights: number[];
  /** Shared by all the rows of the list. */
  move: SharedValue<Move>;
  /** Called once the row has come to rest. */
  onDrop: (toIndex: number) => void;
}

interface RowDrag {
  gesture: PanGesture;
  translateY: DerivedValue<number>;
  isDragged: boolean;
}

/** Moves a row with the finger, or out of the way of the row that is being dragged. */
export function useRowDrag({ index, rowHeights, move, onDrop }: RowDragOptions): RowDrag {
  const [isDragged, setIsDragged] = useState(false);
  const dragOffset = useSharedValue(0);
  const shiftOffset = useDerivedValue(() => {
    const { fromIndex, toIndex } = move.get();
    return withTiming(getShiftOffset(rowHeights, fromIndex, toIndex, index), TIMING);
  });
  const translateY = useDerivedValue(() => dragOffset.get() + shiftOffset.get());

  const minOffset = getRestingOffset(rowHeights, index, 0);
  const maxOffset = getRestingOffset(rowHeights, index, rowHeights.length - 1);

  function startDrag(): void {
    setIsDragged(true);
    void Haptics.selectionAsync();
  }

  const gesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(startDrag))
    .onUpdate(({ translationY }) => {
      dragOffset.set(clamp(translationY, minOffset, maxOffset));
      const toIndex = getTargetIndex(rowHeights, index, translationY);
      move.set({ fromIndex: index, toIndex });
    })
    .onEnd(({ translationY }, isCompleted) => {
      const toIndex = isCompleted ? getTargetIndex(rowHeights, index, translationY) : index;
      move.set({ fromIndex: index, toIndex });
      const restingOffset = getRestingOffset(rowHeights, index, toIndex);
      dragOffset.set(withTiming(restingOffset, TIMING, () => scheduleOnRN(onDrop, toIndex)));
    });

  return { gesture, translateY, isDragged };
}
