import { getCalendars, getLocales } from "expo-localization";

/** The phone's language and region, such as "it-IT". */
export const phoneLocale = () => {
  const [{ languageCode, regionCode, languageTag }] = getLocales();
  return languageCode && regionCode
    ? `${languageCode}-${regionCode}`
    : languageTag;
};

/** An IANA name. Android can give "GMT+01:00", which the backend would refuse. */
export const phoneTimeZone = () => {
  const [{ timeZone }] = getCalendars();
  return timeZone && !timeZone.includes(":") ? timeZone : "UTC";
};
