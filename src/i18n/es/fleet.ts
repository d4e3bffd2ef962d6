import type { fleet as source } from '../en/fleet';
import type { Translation } from '../types';

export const fleet: Translation<typeof source> = {};
