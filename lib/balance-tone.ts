import { getMoneySign, type Money } from '@windrow/domain';

import type { Tone } from '@/constants/palettes';

const TONES_BY_SIGN: Record<-1 | 0 | 1, Tone> = { [-1]: 'accent', 0: 'neutral', 1: 'success' };

export function getBalanceTone(balance: Money): Tone {
  return TONES_BY_SIGN[getMoneySign(balance)];
}
