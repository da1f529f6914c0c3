import { getLocales } from 'expo-localization';

/** The phone's BCP 47 locale, which formats dates and numbers. */
export const DEVICE_LOCALE: string = getLocales()[0].languageTag;
