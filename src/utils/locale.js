import { getCalendars, getLocales } from "expo-localization";

/** The phone's language and region, such as "it-IT". */
export const phoneLocale = () => {
  const [{ languageCode, regionCode, languageTag }] = getLocales();
  return regionCode ? `${languageCode}-${regionCode}` : languageTag;
};

export const phoneTimeZone = () => getCalendars()[0].timeZone ?? "UTC";
