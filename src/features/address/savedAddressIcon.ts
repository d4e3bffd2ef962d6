import { normalizeSearchText } from '../../i18n';

// Labels are free text, so the patterns cover every supported language.
const HOME_PATTERN = /\b(home|casa|hogar)\b/;
const WORK_PATTERN = /\b(work|office|trabajo|oficina)\b/;

export function getSavedAddressIcon(label: string): 'home' | 'briefcase' | 'star' {
  const normalizedLabel = normalizeSearchText(label);
  if (HOME_PATTERN.test(normalizedLabel)) return 'home';
  return WORK_PATTERN.test(normalizedLabel) ? 'briefcase' : 'star';
}
