import { I18n, type TranslateOptions } from 'i18n-js';

import { assignment } from './en/assignment';
import { auth } from './en/auth';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { faultCodes } from './en/faultCodes';
import { faults } from './en/faults';
import { link } from './en/link';
import { permissions } from './en/permissions';
import { profile } from './en/profile';
import { storage } from './en/storage';
import { sync } from './en/sync';
import { trips } from './en/trips';

const en = {
  assignment,
  auth,
  common,
  dashboard,
  faultCodes,
  faults,
  link,
  permissions,
  profile,
  storage,
  sync,
  trips,
};

/** A text, or its plural forms. */
type Message = string | { other: string };

/** The dotted path of each message in `Group`, such as `trips.history.title`. */
type MessagePath<Group> = {
  [Key in keyof Group & string]: Group[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Group[Key]>}`;
}[keyof Group & string];

export type MessageKey = MessagePath<typeof en>;

export const i18n = new I18n({ en });

/** Returns the message with each `%{name}` replaced. `values.count` selects the plural form. */
export function formatMessage(key: MessageKey, values?: TranslateOptions): string {
  return i18n.t(key, values);
}
