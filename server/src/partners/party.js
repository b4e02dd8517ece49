const USUAL_HOTEL_GUESTS = 2;
const GUESTS_PER_ROOM = 4;

/** Who travels. `ages` has one entry a child, null where no age was given. */
export function partyOf(search, usualAdults = 1) {
  const given = search.childAges ?? [];
  const children = search.children ?? given.length;
  return {
    adults: search.travellers
      ? Math.max(1, search.travellers - children)
      : usualAdults,
    ages: Array.from({ length: children }, (_, child) => given[child] ?? null),
  };
}

/** The party of a hotel search, with its rooms. Every room needs an adult. */
export function guestsOf(search) {
  const { adults, ages } = partyOf(
    search,
    Math.max(USUAL_HOTEL_GUESTS, search.rooms ?? 0),
  );
  const guests = adults + ages.length;
  const wanted = search.rooms ?? Math.ceil(guests / GUESTS_PER_ROOM);
  return { adults, ages, guests, rooms: Math.min(wanted, adults) };
}
