import { address } from "../address.js";
import { plainName } from "../place-terms.js";

// The id is the same for every publisher.
const SEARCH_PAGE =
  "https://www.omio.com/links/626fa8a9-f982-43d0-ace9-9a13f6b14612";

export default {
  name: "Omio",
  categories: ["train", "bus"],
  link(search, { language, currency }) {
    const { category, origin, destination, startDate, endDate } = search;
    // Without both ends the site shows its blank home page.
    const isRoute = Boolean(origin && destination);
    return {
      url: address(SEARCH_PAGE, {
        departurePosTerm: origin && plainName(origin),
        arrivalPosTerm: destination && plainName(destination),
        departureDate: startDate,
        returnDate: startDate && endDate,
        travelMode: category.toUpperCase(),
        locale: language,
        currency,
      }),
      carries: isRoute
        ? ["origin", "destination", "startDate", startDate && "endDate"]
        : [],
    };
  },
};
