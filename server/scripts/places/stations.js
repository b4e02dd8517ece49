import { fold } from "../../src/places/fold.js";
import { cityFinder, items, readAdditions } from "./sources.js";

/** Main stations, each at its city's position. */
export function buildStations(cities) {
  const find = cityFinder(cities);
  return readAdditions("stations").flatMap(([reference, entries]) => {
    const city = find(reference);
    return items(entries).map((entry) => {
      const [name, ...aliases] = entry.split("/");
      return {
        ...city,
        id: fold(name).replaceAll(" ", "-"),
        kind: "station",
        name,
        names: {},
        aliases: [name, ...aliases].flatMap((one) =>
          /station/i.test(one) ? [one] : [one, `${one} station`],
        ),
        cityId: city.id,
        capital: false,
        wellKnown: true,
      };
    });
  });
}
