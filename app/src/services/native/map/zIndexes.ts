/** The drawing order. Markers always cover shapes, whatever their index. */
export const zIndexes = {
  zone: 1,
  accuracy: 2,
  routeCasing: 3,
  route: 4,
  zoneLabel: 5,
  routeStart: 6,
  routeEnd: 7,
  positionDot: 8,
  avatarBubble: 9,
  selectedPoint: 10,
} as const;
