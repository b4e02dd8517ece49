import { address } from "../address.js";
import { plainName } from "../place-terms.js";

// The site has no Italian edition.
const LANGUAGES = ["en", "de", "fr", "es", "pt", "pl"];

// An airport's code is known to work as the start of a ride only.
const pickUp = (place) =>
  (place.kind === "airport" && place.airport) || plainName(place);

export default {
  name: "Kiwitaxi",
  categories: ["transfer"],
  link({ origin, destination }, { language }) {
    const edition = LANGUAGES.includes(language) ? language : "en";
    return {
      url: address(`https://kiwitaxi.com/${edition}/search`, {
        from: origin && pickUp(origin),
        to: destination && plainName(destination),
      }),
      carries: ["origin", "destination"],
    };
  },
};
