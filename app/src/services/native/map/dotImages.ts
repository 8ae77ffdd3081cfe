import emergency from '../../../../assets/map/dot_emergency.png';
import live from '../../../../assets/map/dot_live.png';
import liveDark from '../../../../assets/map/dot_live_dark.png';
import pending from '../../../../assets/map/dot_pending.png';
import stale from '../../../../assets/map/dot_stale.png';
import staleDark from '../../../../assets/map/dot_stale_dark.png';
import type { MapTheme } from '../../../components/map/overlayStyle';
import type { PinTone } from '../../map';

export const dotImages: Record<MapTheme, Record<PinTone, number>> = {
  light: { live, stale, pending, emergency },
  dark: { live: liveDark, stale: staleDark, pending, emergency },
};
