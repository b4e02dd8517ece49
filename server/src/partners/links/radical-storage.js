import { isLesserNamesake, slugOf } from "../place-terms.js";

const SITE = "https://radicalstorage.com";
const KINDS_WITH_A_PAGE = ["city", "airport", "station", "island"];

// A slug holds no country, so Paris, Texas would open Paris, France.
const hasPage = (place) =>
  KINDS_WITH_A_PAGE.includes(place?.kind) && !isLesserNamesake(place);

export default {
  name: "Radical Storage",
  categories: ["luggage"],
  link({ destination }) {
    const slug = hasPage(destination) && slugOf(destination.city);
    if (!slug) return { url: `${SITE}/`, carries: [] };
    return {
      url: `${SITE}/luggage-storage/${slug}`,
      carries: ["destination"],
    };
  },
};
