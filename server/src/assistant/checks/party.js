// Partners' forms stop at nine; larger groups book with the partner directly.
const MAX_TRAVELLERS = 9;
const MAX_CHILD_AGE = 17;

export const wholeBetween = (value, least, most) =>
  Number.isInteger(value) && value >= least && value <= most ? value : null;

const NOBODY = {
  travellers: null,
  children: null,
  childAges: null,
  rooms: null,
};

/** A party that a partner can book: at least one adult, and no more rooms than people. */
export function checkParty(search) {
  const ages = (Array.isArray(search.childAges) ? search.childAges : []).filter(
    (age) => wholeBetween(age, 0, MAX_CHILD_AGE) !== null,
  );
  const children = Math.max(
    wholeBetween(search.children, 1, Infinity) ?? 0,
    ages.length,
  );
  const said = wholeBetween(search.travellers, 1, Infinity);
  const travellers = children > 0 ? Math.max(said ?? 0, children + 1) : said;
  if (travellers > MAX_TRAVELLERS) {
    const problem = { code: "partyTooLarge", value: travellers };
    return { ...NOBODY, problems: [problem] };
  }
  return {
    travellers,
    children: children || null,
    childAges: ages.length > 0 ? ages : null,
    rooms: wholeBetween(search.rooms, 1, travellers ?? MAX_TRAVELLERS),
    problems: [],
  };
}
