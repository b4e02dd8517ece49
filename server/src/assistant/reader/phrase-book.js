import { tokenize } from "./tokens.js";

/** "(bus|coach) (ticket|)" stands for four phrases. */
function expand(phrase) {
  const group = /\(([^()]*)\)/.exec(phrase);
  if (!group) return [phrase];
  return group[1]
    .split("|")
    .flatMap((choice) => expand(phrase.replace(group[0], () => choice)));
}

/** A tag's phrases are one list, a list for each value, or lists valued 1, 2, 3… */
function valuedLists(entry) {
  if (typeof entry === "string") return [[true, entry]];
  if (Array.isArray(entry)) return entry.map((list, at) => [at + 1, list]);
  return Object.entries(entry).map(([value, list]) => [
    Number.isNaN(Number(value)) ? value : Number(value),
    list,
  ]);
}

function insert(root, phrase, tag, value) {
  let node = root;
  for (const { word } of tokenize(phrase)) {
    node.next ??= new Map();
    if (!node.next.has(word)) node.next.set(word, {});
    node = node.next.get(word);
  }
  node.tags = { ...node.tags, [tag]: value };
}

/** Compiles tables of `{tag: phrases}` into a trie of words. */
export function compilePhrases(...tables) {
  const root = {};
  for (const [tag, entry] of tables.flatMap(Object.entries)) {
    for (const [value, list] of valuedLists(entry)) {
      for (const phrase of list.split(",").flatMap(expand)) {
        if (phrase.trim()) insert(root, phrase, tag, value);
      }
    }
  }
  return root;
}

/** The longest phrase that starts at `tokens[at]`, as `{length, tags}`, or null. */
export function longestPhrase(book, tokens, at) {
  let found = null;
  let node = book;
  for (let end = at; tokens[end]?.sentence === tokens[at].sentence; end += 1) {
    node = node.next?.get(tokens[end].word);
    if (!node) break;
    if (node.tags) found = { length: end - at + 1, tags: node.tags };
  }
  return found;
}

/** Every word that the book uses, in any phrase. */
export function wordsOf(book) {
  return [...(book.next ?? [])].flatMap(([word, node]) => [
    word,
    ...wordsOf(node),
  ]);
}
