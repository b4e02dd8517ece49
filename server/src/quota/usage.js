export const MESSAGES_PER_DAY = 30;
const FREE_RERUNS = 2;

/** Counts messages, given the digest of each answered or still running charge. */
export function messagesUsed(digests) {
  const runs = new Map();
  let used = 0;
  for (const digest of digests) {
    const earlier = runs.get(digest) ?? 0;
    if (earlier === 0 || earlier > FREE_RERUNS) used += 1;
    runs.set(digest, earlier + 1);
  }
  return used;
}

export const utcDay = (time) => new Date(time).toISOString().slice(0, 10);

export const nextUtcMidnight = (time) =>
  new Date(time).setUTCHours(24, 0, 0, 0);
