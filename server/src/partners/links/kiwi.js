import { address } from "../address.js";

export default {
  name: "Kiwi.com",
  categories: ["flight"],
  fallback: true,
  link({ origin, destination, startDate, endDate }) {
    return {
      url: address("https://www.kiwi.com/deep", {
        from: origin?.iata,
        to: destination ? destination.iata : "anywhere",
        departure: startDate,
        return: endDate,
      }),
      carries: [
        origin?.iata && "origin",
        destination?.iata && "destination",
        "startDate",
        "endDate",
      ],
    };
  },
};
