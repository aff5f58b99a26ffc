import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { isolateRightToLeftText } from '@/lib/bidiText';

import common from './en/common.json';
import crew from './en/crew.json';
import direct from './en/direct.json';
import errors from './en/errors.json';
import home from './en/home.json';
import invitation from './en/invitation.json';
import join from './en/join.json';
import map from './en/map.json';
import meetingPoint from './en/meetingPoint.json';
import notifications from './en/notifications.json';
import radar from './en/radar.json';
import settings from './en/settings.json';
import spots from './en/spots.json';

const en = {
  common,
  crew,
  direct,
  errors,
  home,
  invitation,
  join,
  map,
  meetingPoint,
  notifications,
  radar,
  settings,
  spots,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en },
    initAsync: false,
    // Replaces HTML escaping, whose entities React Native would show as text.
    interpolation: { escape: isolateRightToLeftText },
  });
  return instance;
}
