import type { ride as source } from '../en/ride';
import type { Translation } from '../types';

export const ride: Translation<typeof source> = {};
