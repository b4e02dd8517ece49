import { joinSpans } from "../spans.js";

/**
 * A rule is a pattern of tags ("ordinal|number of? month") and a function that
 * gives the tags of the joined span, or nothing to decline. The function gets
 * the tags matched by each step ({} for a skipped one) and the surroundings.
 */
export function rule(pattern, build) {
  const steps = pattern.split(" ").map((step) => ({
    tags: step.replace("?", "").split("|"),
    optional: step.endsWith("?"),
  }));
  return { steps, build };
}

const SKIPPED = Object.freeze({});

function fits(step, span, sentence) {
  if (span?.sentence !== sentence) return false;
  for (const tag of step.tags) if (span.tags[tag] !== undefined) return true;
  return false;
}

function match(steps, spans, start) {
  const captured = [];
  let end = start;
  for (const step of steps) {
    if (fits(step, spans[end], spans[start].sentence)) {
      captured.push(spans[end].tags);
      end += 1;
    } else if (step.optional) {
      captured.push(SKIPPED);
    } else {
      return null;
    }
  }
  return { captured, end };
}

function applyRule(spans, { steps, build }, settings, seen) {
  const result = [];
  for (let at = 0; at < spans.length;) {
    const found = match(steps, spans, at);
    const tags =
      found &&
      build(found.captured, {
        ...settings,
        before: result.at(-1)?.tags ?? SKIPPED,
        after: spans[found.end]?.tags ?? { end: true },
      });
    result.push(tags ? joinSpans(spans.slice(at, found.end), tags) : spans[at]);
    if (tags) for (const tag of Object.keys(tags)) seen.add(tag);
    at = tags ? found.end : at + 1;
  }
  return result;
}

/** Runs each rule over the spans once, in order, so later rules build on earlier ones. */
export function rewrite(spans, rules, settings) {
  // Most rules need a tag that the message lacks, and are skipped unread.
  const seen = new Set(spans.flatMap(({ tags }) => Object.keys(tags)));
  const mayFit = ({ tags, optional }) =>
    optional || tags.some((tag) => seen.has(tag));
  return rules.reduce(
    (current, next) =>
      next.steps.every(mayFit)
        ? applyRule(current, next, settings, seen)
        : current,
    spans,
  );
}
