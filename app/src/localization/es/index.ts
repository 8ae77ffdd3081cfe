import { account } from './account';
import { addDevice } from './addDevice';
import { alertDetail } from './alertDetail';
import { alerts } from './alerts';
import { auth } from './auth';
import { call } from './call';
import { caregivers } from './caregivers';
import { common } from './common';
import { devices } from './devices';
import { errors } from './errors';
import { history } from './history';
import { liveMap } from './liveMap';
import { map } from './map';
import { rules } from './rules';
import { settings } from './settings';
import { validation } from './validation';
import { zones } from './zones';

export const es = {
  account,
  addDevice,
  alertDetail,
  alerts,
  auth,
  call,
  caregivers,
  common,
  devices,
  errors,
  history,
  liveMap,
  map,
  rules,
  settings,
  validation,
  zones,
};
