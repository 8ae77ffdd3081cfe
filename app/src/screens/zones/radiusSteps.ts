/** Round values, each about a quarter larger than the last, which makes the slider logarithmic. */
export const RADIUS_STEPS_M = [
  50, 60, 80, 100, 120, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1200, 1500, 2000, 2500, 3000,
  4000, 5000,
];

/** The API accepts any whole radius, so a saved zone can lie between two steps. */
export function findNearestStepIndex(radiusM: number): number {
  const differencesM = RADIUS_STEPS_M.map((stepM) => Math.abs(stepM - radiusM));
  return differencesM.indexOf(Math.min(...differencesM));
}
