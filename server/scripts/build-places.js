// Rebuilds server/data/places.tsv and airlines.tsv. docs/places.md lists what it needs.
import { writeFileSync } from "node:fs";
import { writeRow } from "../src/places/row.js";
import { buildAirlines } from "./places/airlines.js";
import { buildAirports } from "./places/airports.js";
import { buildAreas, buildCountries, buildStates } from "./places/areas.js";
import { buildCities } from "./places/cities.js";
import { finishTable } from "./places/finish.js";
import { buildStations } from "./places/stations.js";

function write(name, lines) {
  const file = new URL(`../data/${name}`, import.meta.url);
  writeFileSync(file, `${lines.join("\n")}\n`);
  console.log(`${name}: ${lines.length} rows`);
}

const cities = buildCities();
const airports = await buildAirports(cities);
const places = finishTable([
  ...cities,
  ...airports,
  ...buildStations(cities),
  ...buildAreas(airports),
  ...buildStates(cities),
  ...buildCountries(cities),
]);

write("places.tsv", places.map(writeRow));
write("airlines.tsv", buildAirlines());
