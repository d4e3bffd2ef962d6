import type { parcel as source } from '../en/parcel';
import type { Translation } from '../types';

export const parcel: Translation<typeof source> = {};
