import type { account as source } from '../en/account';
import type { Translation } from '../types';

export const account: Translation<typeof source> = {};
