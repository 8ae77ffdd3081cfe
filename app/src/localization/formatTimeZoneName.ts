/** Returns "Buenos Aires" for "America/Argentina/Buenos_Aires". */
export function formatTimeZoneName(ianaName: string): string {
  return ianaName.replace(/^.*\//, '').replaceAll('_', ' ');
}
