import { DAY } from "../../durations.js";

// Nobody sells further ahead, so a later date is more likely a slip than a plan.
const MAX_DAYS_AHEAD = 730;
const MAX_NIGHTS = 365;

// Dates here are calendar days with no time zone, so all arithmetic is in UTC.
const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

const isRealDate = (date) =>
  /^\d{4}-\d\d-\d\d$/.test(date) &&
  !Number.isNaN(Date.parse(date)) &&
  addDays(date, 0) === date;

function faultOf(date, earliest, today) {
  if (typeof date !== "string" || !isRealDate(date)) return "invalidDate";
  if (date < earliest) return "pastDate";
  return date > addDays(today, MAX_DAYS_AHEAD) ? "tooFarAhead" : null;
}

/** A search's dates with every unusable one emptied, and the problem that it had. */
export function checkDates(search, today) {
  const problems = [];
  const usable = (value, date = value, earliest = today) => {
    if (value == null) return null;
    const code = faultOf(date, earliest, today);
    if (code) problems.push({ code, value: date });
    return code ? null : value;
  };

  const startDate = usable(search.startDate);
  const hasNights =
    Number.isInteger(search.nights) &&
    search.nights >= 1 &&
    search.nights <= MAX_NIGHTS;
  const nights = hasNights ? search.nights : null;
  let endDate = usable(
    search.endDate ?? (startDate && nights && addDays(startDate, nights)),
  );
  const shortest = search.category === "hotel" ? 1 : 0;
  if (startDate && endDate && endDate < addDays(startDate, shortest)) {
    problems.push({ code: "endBeforeStart", value: endDate });
    endDate = null;
  }
  const month =
    search.startDate == null
      ? usable(search.month, `${search.month}-01`, `${today.slice(0, 7)}-01`)
      : null;

  return {
    startDate,
    endDate,
    month,
    nights: startDate ? null : nights,
    // A range that lies wholly in the past is one mistake, not two.
    problems: problems.filter(
      ({ code }, at) => problems[at - 1]?.code !== code,
    ),
  };
}
