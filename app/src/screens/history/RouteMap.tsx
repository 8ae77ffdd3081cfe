import type { Coordinates } from '@nearwell/shared';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoment } from './periodTexts';
import { IconButton } from '../../components/IconButton';
import { fitCameraAround } from '../../domain/fitCameraAround';
import type { Moment } from '../../domain/history/moments';
import { isApproximate } from '../../domain/history/track';
import type { Position } from '../../domain/history/track';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useWearerPhoto } from '../../queries/photos';
import { useZones } from '../../queries/zones';
import { useServices } from '../../services/appServices';
import type { MapCamera, MapRoute } from '../../services/map';
import { spacing } from '../../styles/layout';

const MIN_CAMERA_RADIUS_M = 250;

interface RouteMapProps {
  /** Absent on a day of coarse fixes only. `moment` is then required. */
  route: MapRoute | undefined;
  moment: Moment | undefined;
  sheetHeight: number;
  /** Holds the map where the user left it, however the route grows. Null fits the whole day. */
  frozenCamera: MapCamera | null;
  onFrozenCameraChange: (camera: MapCamera | null) => void;
  onPress: (point: Coordinates) => void;
}

export function RouteMap({
  route,
  moment,
  sheetHeight,
  frozenCamera,
  onFrozenCameraChange,
  onPress,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const device = useCurrentDevice();
  const { wearerName, timeZone } = device;
  const zones = useZones(device.id).data;
  // The zones have no labels here, because those would cover the route.
  const unlabelledZones = useMemo(
    () => zones?.map((zone) => ({ ...zone, name: undefined })),
    [zones],
  );
  const localPhotoUri = useWearerPhoto(device);

  // A dot would read as exact, so an approximate position is a grey pin in its accuracy circle.
  const area = moment && isApproximate(moment.position) ? moment.position : undefined;
  const camera = useMemo(
    () => frozenCamera ?? fitDayCamera(route, area),
    [frozenCamera, route, area],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        accessibilityLabel={t('history.mapLabel', { name: wearerName })}
        camera={camera}
        // The top padding leaves room for the label of the northernmost point.
        padding={{ top: spacing.xl, bottom: sheetHeight }}
        zones={unlabelledZones}
        route={route}
        pin={area && { ...area, tone: 'stale', wearerName, localPhotoUri }}
        selectedPoint={
          moment && !area
            ? { ...moment.position, label: formatMoment(moment, timeZone) }
            : undefined
        }
        onPress={onPress}
        onUserMove={() => onFrozenCameraChange(camera)}
      />
      {frozenCamera && (
        <View style={[styles.fitButton, { bottom: sheetHeight + spacing.lg }]}>
          <IconButton
            isFloating
            icon="center-focus-weak"
            label={t('history.showWholeDay')}
            onPress={() => onFrozenCameraChange(null)}
          />
        </View>
      )}
    </View>
  );
}

function fitDayCamera(route: MapRoute | undefined, area: Position | undefined): MapCamera {
  const circles = area ? [{ ...area, radiusM: area.accuracyM }] : [];
  return fitCameraAround([...circles, ...(route?.segments.flat() ?? [])], MIN_CAMERA_RADIUS_M);
}

const styles = StyleSheet.create({
  fitButton: { position: 'absolute', right: spacing.lg },
});
