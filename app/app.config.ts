// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import { createReleaseConfig } from './config/releaseConfig';

export default createReleaseConfig(process.env);
