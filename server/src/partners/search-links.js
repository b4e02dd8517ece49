import { readdirSync } from "node:fs";

const folder = new URL("./links/", import.meta.url);

/**
 * Each file in links/ is one partner: `{name, categories, fallback?, link}`.
 * `link(search, traveller)` gives `{url, carries}`, or null to leave the
 * search to the category's fallback partner.
 */
const linkPartners = await Promise.all(
  readdirSync(folder)
    .filter((file) => file.endsWith(".js"))
    .map(async (file) => (await import(new URL(file, folder))).default),
);

const FIELDS = ["origin", "destination", "startDate", "endDate", "travellers"];

function firstLink(partners, search, traveller) {
  for (const partner of partners) {
    const link = partner.link(search, traveller);
    if (link) return { partner, ...link };
  }
  throw new Error(
    `No partner in links/ serves every ${search.category} search`,
  );
}

/** The partner's own search page for a search, before commission. */
export function searchLink(search, traveller) {
  const partners = linkPartners
    .filter(({ categories }) => categories.includes(search.category))
    .toSorted((a, b) => Boolean(a.fallback) - Boolean(b.fallback));
  const { partner, url, carries } = firstLink(partners, search, traveller);
  return {
    url,
    category: search.category,
    partnerName: partner.name,
    fallback: Boolean(partner.fallback),
    carries: Object.fromEntries(
      FIELDS.map((field) => [
        field,
        Boolean(search[field]) && carries.includes(field),
      ]),
    ),
  };
}
