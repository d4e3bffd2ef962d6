import type { food as source } from '../en/food';
import type { Translation } from '../types';

export const food: Translation<typeof source> = {};
