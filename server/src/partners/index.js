import { Agent } from "undici";
import { CATEGORIES } from "../assistant/plan.js";
import { createChannel } from "./channel.js";
import { applyCommission, settingFor } from "./commission.js";
import { cheapestFirst, withoutRepeats } from "./offers.js";
import { PartnerError } from "./partner-error.js";
import { searchLink } from "./search-links.js";
import flights from "./sources/flights.js";
import hotels from "./sources/hotels.js";
import tours from "./sources/tours.js";
import { travellerOf } from "./traveller.js";

const OFFERS_PER_PAGE = 3;
const SAMPLE_PARTNER = "Sample data";

const unpriced = (status) => ({ status, offers: [], sample: false });

/** The priced sources that the operator has turned on, by category. */
function connectSources(env, log, transport) {
  const connected = new Map();
  for (const source of [flights, hotels, tours]) {
    const settings = source.account(env);
    if (!settings.key) continue;
    const url = settings.url ?? source.home;
    // Only the partner's own address gives real prices.
    const sandbox = url !== source.home || Boolean(settings.sandbox);
    if (sandbox && env.production) {
      log.warn({ partner: source.name }, "Sample prices are off in production");
      continue;
    }
    const ask = createChannel(source, { log, ...transport });
    const account = { ...settings, url, sandbox, ask };
    connected.set(source.category, { source, account });
  }
  return connected;
}

function pageOf(offers, { sort, page }) {
  const ordered = sort === "cheapest" ? cheapestFirst(offers) : offers;
  const first = (page ?? 0) * OFFERS_PER_PAGE;
  return withoutRepeats(ordered).slice(first, first + OFFERS_PER_PAGE);
}

/** Turns checked searches into priced offers and partner links. See docs/partners.md. */
export function createPartners({
  env,
  log,
  now = Date.now,
  dispatcher = new Agent(),
}) {
  const deadlineMs = env.PARTNER_DEADLINE_MS;
  const sources = connectSources(env, log, { dispatcher, deadlineMs, now });

  async function price(search, traveller) {
    const { source, account } = sources.get(search.category) ?? {};
    if (!source?.canPrice(search, traveller)) return unpriced("searchOnly");

    const found = await source.search(search, traveller, account);
    const sample = account.sandbox || Boolean(found.sample);
    if (sample && env.production) {
      log.warn({ partner: source.name }, "Sample prices were dropped");
      return unpriced("searchOnly");
    }
    if (found.offers.length === 0) return unpriced("noResults");

    const { category, earnsAsIs, priceKind } = source;
    const offers = pageOf(found.offers, search).map((offer) => ({
      ...offer,
      url: applyCommission(env, { url: offer.url, category, earnsAsIs }),
      partnerName: sample ? SAMPLE_PARTNER : source.name,
      priceKind,
    }));
    return offers.length > 0
      ? { status: "priced", offers, sample }
      : unpriced("noMore");
  }

  function failed(error, category) {
    // The channel has logged a partner's failure. A message could quote the search.
    if (!(error instanceof PartnerError)) {
      log.error({ category, error: error.name }, "Offers could not be read");
    }
    return unpriced("failed");
  }

  async function find(search, options) {
    const traveller = travellerOf(search, options);
    const link = searchLink(search, traveller);
    const prices = await price(search, traveller).catch((error) =>
      failed(error, search.category),
    );
    const { partnerName, carries } = link;
    const url = applyCommission(env, link);
    return { ...prices, link: { url, partnerName, carries } };
  }

  function earns(category) {
    const { source, account } = sources.get(category) ?? {};
    const offersEarn = source?.earnsAsIs && !account.sandbox;
    return offersEarn || settingFor(env, { category });
  }

  return {
    find,
    unearning: () => CATEGORIES.filter((category) => !earns(category)),
    close: () => dispatcher.destroy(),
  };
}
