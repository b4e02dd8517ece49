import {
  addDays,
  daysBetween,
  isWholeMonth,
  resolveEnd,
  resolveMonth,
  resolveStart,
  resolveStartBefore,
  resolveWeekend,
} from "../calendar.js";
import { has, indexBefore } from "../spans.js";

const SKIPPED = ["article", "dayArticle", "on", "hesitation", "time", "copula"];

function cuedEnd(spans, at, earlier) {
  if (has(spans[at - 1], "until")) return "end";
  const cue = spans[indexBefore(spans, at, SKIPPED)];
  if (has(cue, "until")) return "end";
  if (has(cue, "not")) return "not";
  if (has(cue, "from") && !has(cue, "of")) return "start";
  const lead = spans
    .slice(earlier ? earlier.at : 0, at)
    .filter((span) => span.sentence === spans[at].sentence);
  const verb = lead.findLast((span) =>
    has(span, "return", "start", "leave", "wayBack"),
  );
  if (has(verb, "return", "wayBack")) return "end";
  if (has(verb, "start")) return "start";
  if (!earlier) return verb ? "start" : null;
  if (lead.some((span) => has(span, "correction", "no"))) return earlier.end;
  if (has(cue, "or")) return "not";
  return earlier.end === "end" ? "start" : "end";
}

/** The dates as said: `start`, `end`, and `lone` when nothing says which it is. */
function saidDates(spans) {
  const said = {};
  let earlier;
  for (const [at, { tags }] of spans.entries()) {
    if (!tags.date) continue;
    if (isWholeMonth(tags.date)) {
      said.month = tags.date;
      continue;
    }
    const end = tags.lastDate ? "start" : cuedEnd(spans, at, earlier);
    said[end ?? "lone"] = tags.date;
    if (tags.lastDate) said.end = tags.lastDate;
    earlier = { at, end: tags.lastDate ? "end" : end };
  }
  return said;
}

const valueOf = (spans, tag) =>
  spans.findLast((span) => has(span, tag))?.tags[tag];

function withStart(known, startDate, today) {
  const { endDate } = known;
  const overtakes = endDate && startDate > endDate;
  if (!overtakes) return { ...known, startDate, month: null };
  // The trip has moved as a whole, so it keeps its length.
  const length = daysBetween(known.startDate ?? today, endDate);
  const moved = known.startDate ? addDays(startDate, length) : null;
  return { ...known, startDate, endDate: moved, month: null };
}

function withSaidDays(known, said, { today, isEndAsked, isStay }) {
  const isLoneEnd = isEndAsked && !said.end;
  const start = said.start ?? (isLoneEnd ? null : said.lone);
  const end = said.end ?? (isLoneEnd ? said.lone : null);
  const around = known.startDate ?? (known.month && `${known.month}-01`);
  let dates = known;
  if (start?.weekend !== undefined) {
    const weekend = resolveWeekend(start, { today, around });
    const endDate = isStay ? weekend.endDate : null;
    dates = { ...known, ...weekend, endDate, month: null };
  } else if (start) {
    const borrows =
      start.day && !start.month && start.monthsAhead === undefined;
    const startDate =
      (borrows && end?.month && resolveStartBefore(start.day, end, today)) ||
      resolveStart(start, { today, around });
    dates = withStart(known, startDate, today);
  }
  if (!end) return dates;
  const endDate =
    end.weekend === undefined
      ? resolveEnd(end, { today, start: dates.startDate ?? around })
      : resolveWeekend(end, { today, around }).endDate;
  return { ...dates, endDate, nights: null };
}

/** Applies what the clause says about time to the dates that the trip had. */
export function readDates(spans, known, settings) {
  const said = saidDates(spans);
  const { startDate, endDate, month, nights } = known;
  let dates = { startDate, endDate, month, nights };
  if (said.month) {
    const whole = resolveMonth(said.month, settings.today);
    dates = { startDate: null, endDate: null, month: whole, nights };
  }
  dates = withSaidDays(dates, said, settings);
  const saidNights = valueOf(spans, "nights") ?? settings.answeredNights;
  if (saidNights && !said.end) dates.nights = saidNights;
  if (saidNights && said.end && !dates.startDate) {
    dates.startDate = addDays(dates.endDate, -saidNights);
  }
  if (dates.nights && dates.startDate) {
    dates.endDate = addDays(dates.startDate, dates.nights);
  }
  const shift = valueOf(spans, "shift") ?? 0;
  const movesEndOnly = spans.some((span) => has(span, "return"));
  const setsEnd = (movesEndOnly || settings.isEndAsked) && !dates.endDate;
  if (shift > 0 && setsEnd && dates.startDate) {
    return { ...dates, endDate: addDays(dates.startDate, shift) };
  }
  const endShift = shift + (valueOf(spans, "extension") ?? 0);
  if (shift && dates.startDate && !movesEndOnly) {
    dates.startDate = addDays(dates.startDate, shift);
  }
  if (endShift && dates.endDate) {
    dates = {
      ...dates,
      endDate: addDays(dates.endDate, endShift),
      nights: null,
    };
  }
  if (valueOf(spans, "oneWay"))
    return { ...dates, endDate: null, nights: null };
  return dates;
}
