let region;

export const setRegion = (
  languageTag = "en-GB",
  timeZone = "Europe/London",
) => {
  region = { languageTag, timeZone };
};
setRegion();

export const getLocales = () => {
  const { languageTag } = region;
  const [languageCode, regionCode = null] = languageTag.split("-");
  return [{ languageTag, languageCode, regionCode }];
};

export const getCalendars = () => [{ timeZone: region.timeZone }];
