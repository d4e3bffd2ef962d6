import type { restaurant as source } from '../en/restaurant';
import type { Translation } from '../types';

export const restaurant: Translation<typeof source> = {};
