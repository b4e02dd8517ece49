const DEFAULT_REGION = "GB";

function regionOf(locale) {
  const region = new Intl.Locale(locale).maximize().region;
  // Regions such as 419, Latin America, are not countries.
  return /^[A-Z]{2}$/.test(region) ? region : DEFAULT_REGION;
}

/** All that a partner learns of who is asking: bare language, country, currency and day. */
export function travellerOf(search, { language, locale, currency, today }) {
  return {
    language: language.split("-")[0].toLowerCase(),
    region: regionOf(locale),
    currency: search.currency ?? currency,
    today,
  };
}
