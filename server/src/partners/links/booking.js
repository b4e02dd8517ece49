import { address } from "../address.js";
import { guestsOf } from "../party.js";
import { fullName } from "../place-terms.js";

// The site has no bare code for these languages.
const REGIONAL = { en: "en-gb", pt: "pt-pt", zh: "zh-cn" };

function siteLanguage({ language, region }) {
  if (language === "en" && region === "US") return "en-us";
  return REGIONAL[language] ?? language;
}

export default {
  name: "Booking.com",
  categories: ["hotel"],
  link(search, traveller) {
    const { destination, startDate, endDate } = search;
    const { adults, ages, rooms } = guestsOf(search);
    const isStay = Boolean(startDate && endDate) && startDate < endDate;
    return {
      url: address("https://www.booking.com/searchresults.html", {
        ss: destination && fullName(destination),
        ...(isStay && { checkin: startDate, checkout: endDate }),
        group_adults: adults,
        no_rooms: rooms,
        group_children: ages.length,
        age: ages.filter((age) => age !== null),
        selected_currency: traveller.currency,
        lang: siteLanguage(traveller),
      }),
      carries: ["destination", "travellers"].concat(
        isStay ? ["startDate", "endDate"] : [],
      ),
    };
  },
};
