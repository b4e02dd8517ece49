import { address } from "../address.js";
import { dayRange } from "../days.js";
import { tourTerm } from "../place-terms.js";

export default {
  name: "GetYourGuide",
  categories: ["tour"],
  link(search, { today }) {
    const days = dayRange(search, today);
    return {
      url: address("https://www.getyourguide.com/s/", {
        q: tourTerm(search),
        date_from: days?.from,
        date_to: days?.to,
      }),
      carries: ["destination", "startDate", search.startDate && "endDate"],
    };
  },
};
