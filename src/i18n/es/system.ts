import type { system as source } from '../en/system';
import type { Translation } from '../types';

export const system: Translation<typeof source> = {};
