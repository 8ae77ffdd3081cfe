import { z } from 'zod';

/** The base64 form of 32 bytes. */
const KEY_PIN_PATTERN = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;
/** Valid both as an iOS bundle identifier and as an Android package name. */
const APP_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;

const requiredText = z.string('is missing');

const releaseSettingsSchema = z.object({
  API_URL: requiredText.pipe(
    z.url({
      protocol: /^https$/,
      // iOS pins keys by domain name only.
      hostname: z.regexes.domain,
      error: ({ input }) => `must be an https URL with a domain name, received "${String(input)}"`,
    }),
  ),
  API_KEY_PINS: requiredText
    .transform((text) => [...new Set(text.split(',').map((pin) => pin.trim()))])
    .refine(
      (pins) => pins.every((pin) => KEY_PIN_PATTERN.test(pin)),
      'must be base64 SHA-256 hashes, separated by commas',
    )
    .refine((pins) => pins.length >= 2, 'must have at least 2 distinct pins'),
  GOOGLE_MAPS_IOS_API_KEY: requiredText,
  GOOGLE_MAPS_ANDROID_API_KEY: requiredText,
  GOOGLE_SERVICES_FILE: z.string().optional(),
  IOS_CRITICAL_ALERTS: z.stringbool('must be true or false').default(false),
  APP_ID: z
    .string()
    .regex(APP_ID_PATTERN, 'must be a reverse domain name of letters and digits')
    .default('com.nearwell.app'),
  BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a positive integer')
    .default('1'),
});

export type Environment = Record<string, string | undefined>;

/** Throws one error that names every missing or invalid variable. A blank one counts as missing. */
export function parseReleaseSettings(
  environment: Environment,
): z.infer<typeof releaseSettingsSchema> {
  const definedVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = releaseSettingsSchema.safeParse(Object.fromEntries(definedVariables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `- ${path.join('.')} ${message}`);
  throw new Error(
    [
      'The release configuration is invalid:',
      ...problems,
      'See app/.env.example. Development builds are made from dev/phone and need none of these.',
    ].join('\n'),
  );
}
