import type { MapStyleElement } from 'react-native-maps';

import { getTileColors } from '../../../components/map/tileColors';

/** Recolors Google's tiles. Street and place names stay, because they help to find a person. */
export function createGoogleMapStyle(isDarkTheme: boolean, isMuted: boolean): MapStyleElement[] {
  const { land, street, avenue, park, water, label } = getTileColors(isDarkTheme, isMuted);
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ saturation: isMuted ? -100 : -60 }] },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: street }],
    },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: street }] },
    { featureType: 'road.highway', elementType: 'geometry.fill', stylers: [{ color: avenue }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: street }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
