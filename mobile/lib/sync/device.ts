import axios, { getAdapter } from 'axios';
import { compressing } from '../api/compressing';
import { defaultServerUrl } from '../api/default-server';
import { gzipped } from '../api/gzip';
import { newKey } from '../api/new-key';
import { keyValue } from '../storage/key-value';
import { tabs } from '../storage/tabs';
import { vault } from '../storage/vault';
import { Device } from './create-device';
import { systemClock } from './timing';

export const device = new Device({
  storage: keyValue,
  vault,
  tabs,
  clock: systemClock,
  newKey,
  defaultServerUrl,
  adapter: compressing((call) => getAdapter(axios.defaults.adapter)(call), gzipped),
});
