import { memo } from 'react';

import { ViewMarker } from './ViewMarker';
import { zIndexes } from './zIndexes';
import { SelectedPointDot } from '../../../components/map/markerDots';
import { POINT_LABEL_HEIGHT, PointLabel } from '../../../components/map/markerLabels';
import type { OverlayColors } from '../../../components/map/overlayStyle';
import type { MapPoint } from '../../map';

export const SelectedPointOverlay = memo(function SelectedPointOverlay({
  colors,
  ...point
}: MapPoint & { colors: OverlayColors }) {
  const markerProps = {
    position: point,
    zIndex: zIndexes.selectedPoint,
    appearanceKey: [colors.selection, point.label].join(),
  };
  return (
    <>
      <ViewMarker {...markerProps}>
        <SelectedPointDot point={point} colors={colors} />
      </ViewMarker>
      {point.label ? (
        <ViewMarker {...markerProps} standingHeight={POINT_LABEL_HEIGHT}>
          <PointLabel text={point.label} colors={colors} />
        </ViewMarker>
      ) : null}
    </>
  );
});
