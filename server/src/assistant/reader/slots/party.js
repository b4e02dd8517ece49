import { has } from "../spans.js";

function valuesOf(spans, tag) {
  return spans.flatMap((span, at) =>
    has(spans[at - 1], "not") ? [] : (span.tags[tag] ?? []),
  );
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** "my wife and I" is a party; "to visit my sister" is not. */
const isComingAlong = (spans, at) =>
  has(spans[at - 1], "with", "self", "and", "for") ||
  has(spans[at + 1], "self", "and");

function alongside(spans, tag) {
  const kept = spans.filter(
    (span, at) => has(span, tag) && isComingAlong(spans, at),
  );
  return sum(valuesOf(kept, tag));
}

/** Applies what the clause says about who travels to the party that the trip had. */
export function readParty(spans, known, answered) {
  const total = valuesOf(spans, "total").at(-1) ?? answered.travellers;
  const adults = valuesOf(spans, "adults").at(-1);
  const companions = alongside(spans, "companions");
  const children =
    adults || total || companions
      ? sum(valuesOf(spans, "children"))
      : alongside(spans, "children");
  const ages = valuesOf(spans, "ages");
  const party = {
    travellers: known.travellers,
    children: children || known.children,
    childAges: ages.length > 0 ? ages : known.childAges,
    rooms: valuesOf(spans, "rooms").at(-1) ?? answered.rooms ?? known.rooms,
  };
  if (total || adults || companions) {
    const counted = (adults ?? 1 + companions) + children;
    party.travellers = adults ? counted : (total ?? counted);
    if (!children) Object.assign(party, { children: null, childAges: null });
  } else if (children) {
    party.travellers =
      (known.travellers ?? 1) - (known.children ?? 0) + children;
  }
  const joining = sum(valuesOf(spans, "joining"));
  if (joining) {
    party.travellers = (party.travellers ?? 1) + joining;
    party.children =
      (party.children ?? 0) + sum(valuesOf(spans, "joiningChildren")) || null;
  }
  return party;
}
