import type { driver as source } from '../en/driver';
import type { Translation } from '../types';

export const driver: Translation<typeof source> = {};
