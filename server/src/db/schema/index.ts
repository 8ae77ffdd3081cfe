export * from './accounts';
export * from './alerts';
export * from './caregivers';
export * from './devices';
export * from './eventReceipts';
export * from './push';
export * from './rules';
export * from './zones';
