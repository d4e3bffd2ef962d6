import type { en } from './en';
import { formatDecimal } from './format/numbers';
import { i18n } from './language';
import type { MessageEntry } from './types';

type ParameterNames = { [Entry in MessageEntry<typeof en> as Entry['key']]: Entry['parameter'] };

export type MessageKey = keyof ParameterNames;

type MessageArguments<Names extends string> = [Names] extends [never]
  ? []
  : [parameters: { [Name in Names]: Name extends 'count' ? number : string | number }];

// The default interpolation does not group the digits of `count`, and expands placeholders that
// occur inside parameter values, which can be user text.
i18n.interpolate = (_i18n, message, parameters): string =>
  message.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) =>
    name === 'count' ? formatDecimal(Number(parameters.count)) : String(parameters[name]),
  );

/** Returns the message in the active language. `count` selects the plural form. */
export function t<Key extends MessageKey>(
  key: Key,
  ...[parameters]: MessageArguments<ParameterNames[Key]>
): string {
  return i18n.t(key, parameters);
}
