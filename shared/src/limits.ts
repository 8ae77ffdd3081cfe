export const NAME_MAX_LENGTH = 60;
export const ZONE_NAME_MAX_LENGTH = 40;
export const EMERGENCY_NOTES_MAX_LENGTH = 500;

export const PASSWORD_MIN_LENGTH = 8;
/** bcrypt ignores input after the 72nd byte. */
export const PASSWORD_MAX_BYTES = 72;

export const IMEI_LENGTH = 15;
export const ONE_TIME_CODE_LENGTH = 8;

export const SOS_CONTACT_MAX_COUNT = 3;
export const POSITION_INTERVALS_MIN = [1, 5, 15] as const;

export const ZONE_RADIUS_RANGE_M = { min: 50, max: 5000 } as const;
export const OUT_OF_ZONE_RANGE_MIN = { min: 5, max: 1440 } as const;
export const INACTIVITY_RANGE_MIN = { min: 15, max: 1440 } as const;

export const PHOTO_MAX_BYTES = 10 * 1024 * 1024;
export const GATEWAY_BATCH_MAX_COUNT = 1000;
export const HISTORY_RETENTION_DAYS = 90;

/** The wearer can cancel a fall on the device for this long after the server receives it. */
export const FALL_CANCEL_WINDOW_MS = 10_000;
/** A battery reading below this value is low. */
export const BATTERY_LOW_PCT = 20;
/** A fix older than this is presented as the last known position, not as the current one. */
export const FIX_STALE_AFTER_MS = 15 * 60_000;
/** A fix with a larger accuracy radius is presented as approximate. */
export const APPROXIMATE_ACCURACY_M = 100;
