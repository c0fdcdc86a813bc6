import { setTimeout } from 'node:timers/promises';
import {
  apiFails,
  captivePortal,
  cutsReplies,
  duplicates,
  losesReplies,
  noSignal,
  sound,
} from '../support/network';
import type { Network } from '../support/network';
import type { Dice } from './dice';
import type { Ledger } from './ledger';

const faults = {
  'dropped request': noSignal,
  'dropped reply': losesReplies,
  'cut reply': cutsReplies,
  'duplicate request': duplicates,
  'captive portal': captivePortal(),
  '500': apiFails(500, 'internal'),
  '503': apiFails(503, 'unavailable'),
} satisfies Record<string, Network>;

export type Weather = 'clear' | 'flaky' | 'no signal' | 'portal';

export function networkIn(weather: Weather, dice: Dice, ledger: Ledger): Network {
  if (weather === 'clear') return sound;
  const lasting = { 'no signal': 'dropped request', portal: 'captive portal' } as const;
  return async (call, send) => {
    await setTimeout(dice.between(0, 5));
    if (weather === 'flaky' && dice.chance(0.5)) return send();
    const name =
      weather === 'flaky' ? dice.pick(Object.keys(faults) as (keyof typeof faults)[])! : lasting[weather];
    ledger.count(name);
    return faults[name](call, send);
  };
}
