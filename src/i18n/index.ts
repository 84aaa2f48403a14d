import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import accounts from './locales/en/accounts.json';
import bills from './locales/en/bills.json';
import calculator from './locales/en/calculator.json';
import calendar from './locales/en/calendar.json';
import charts from './locales/en/charts.json';
import common from './locales/en/common.json';
import passcode from './locales/en/passcode.json';
import register from './locales/en/register.json';
import settings from './locales/en/settings.json';
import sync from './locales/en/sync.json';

const translation = {
  accounts,
  bills,
  calculator,
  calendar,
  charts,
  common,
  passcode,
  register,
  settings,
  sync,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Translates outside components. */
export const t = i18n.t;
