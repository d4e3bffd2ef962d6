import type { address as source } from '../en/address';
import type { Translation } from '../types';

export const address: Translation<typeof source> = {};
