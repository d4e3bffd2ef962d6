import type { job as source } from '../en/job';
import type { Translation } from '../types';

export const job: Translation<typeof source> = {};
