/** Source maps name a module by its path from the repository root, with a leading slash. */
const ENTRY_SOURCE = '/app/index.ts';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|tests|bench)\/|\/node_modules\/(react-native-web\/|@nearwell\/dev)/;

/** Returns one message for each reason why a bundle with these `sources` must not be released. */
export function findBundleProblems(sources: string[]): string[] {
  // If the path format changed, the pattern would match nothing and prove nothing.
  if (!sources.includes(ENTRY_SOURCE)) return [`does not contain ${ENTRY_SOURCE}`];
  return sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
}
