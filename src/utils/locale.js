import { getCalendars, getLocales } from "expo-localization";

/** The phone's language and region, such as "it-IT". */
export const phoneLocale = () => {
  const [{ languageCode, regionCode, languageTag }] = getLocales();
  return languageCode && regionCode
    ? `${languageCode}-${regionCode}`
    : languageTag;
};

/**
 * An IANA name. A phone that knows only its offset gives "GMT+01:00" or
 * "GMT+0100", which the backend would refuse, so it gets the nearest whole hour.
 */
export const phoneTimeZone = () => {
  const [{ timeZone }] = getCalendars();
  if (timeZone?.includes("/")) return timeZone;
  // These names count hours west of Greenwich, as getTimezoneOffset does.
  const hours = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hours < 0 ? "" : "+"}${hours}`;
};
