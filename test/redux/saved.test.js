import fc from "fast-check";
import { deleteConversation } from "@redux/slices/conversations";
import {
  loadMoreSaved,
  removeSaved,
  selectIsSaved,
  selectSavedSections,
  toggleSaved,
} from "@redux/slices/saved";
import { PAGE_SIZE } from "@storage/pages";
import { CATEGORIES } from "@utils/rules";
import { cardOf } from "../support/canned-replies";
import { withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import { relaunchStore, signedInStore } from "../support/store";

withFakeBackend();
let app;
beforeEach(async () => {
  app = await signedInStore();
});

const saved = () => app.getState().saved;
const isSaved = (card) => selectIsSaved(app.getState(), card.partnerUrl);
const numbered = (number, category = CATEGORIES[number % 3]) =>
  cardOf({
    category,
    name: `${number}`,
    partnerUrl: `https://a.example/${number}`,
  });

test("a saved item keeps its details and outlives its conversation", async () => {
  const { cards, conversationId } = await app.say("flights");
  await app.run(toggleSaved(cards[0]));
  await app.run(deleteConversation(conversationId));
  app = await relaunchStore();
  const { id: sourceCardId, ...details } = cards[0];
  expect(selectSavedSections(app.getState())).toMatchObject([
    {
      category: "flight",
      data: [{ ...details, sourceCardId, savedAt: expect.any(String) }],
    },
  ]);

  await app.run(removeSaved(saved().items[0].id));
  expect(isSaved(cards[0])).toBe(false);
  app = await relaunchStore();
  expect(saved().items).toEqual([]);
});

test("saving a link twice keeps one item", async () => {
  await Promise.all([
    app.run(toggleSaved(numbered(1))),
    app.run(toggleSaved(numbered(1))),
  ]);
  expect(saved().items).toHaveLength(1);
});

test("a save that fails leaves the star empty", async () => {
  phone.broken.add("sqlite");
  await expect(app.run(toggleSaved(numbered(1)))).rejects.toMatchObject({
    code: "storage_failed",
  });
  expect(isSaved(numbered(1))).toBe(false);
});

test("a star is filled when its item lies beyond the first page", async () => {
  const [hotel] = (await app.say("hotel")).cards;
  const [esim] = (await app.say("eSIM")).cards;
  await app.run(toggleSaved(hotel));
  await app.run(toggleSaved(esim));
  for (let number = 0; number < PAGE_SIZE; number += 1) {
    await app.run(toggleSaved(numbered(number, "flight")));
  }
  app = await relaunchStore();
  expect(saved().items).toHaveLength(PAGE_SIZE);
  expect([isSaved(hotel), isSaved(esim)]).toEqual([true, true]);
});

test("however saves, removals and pages mix, the list ends complete and in order", async () => {
  let expected = [];
  let next = 0;
  const save = async (category) => {
    const card = numbered((next += 1), category);
    await app.run(toggleSaved(card));
    expected.unshift(card);
  };
  for (let count = 0; count < 2 * PAGE_SIZE; count += 1) await save();

  const step = fc.tuple(fc.constantFrom("save", "remove", "more"), fc.nat(9));
  const holds = async (steps) => {
    app = await relaunchStore();
    for (const [action, number] of steps) {
      if (action === "save") await save(CATEGORIES[number]);
      if (action === "more") await app.run(loadMoreSaved());
      if (action === "remove") {
        const { id, name } = saved().items.at(-1 - number);
        await app.run(removeSaved(id));
        expected = expected.filter((card) => card.name !== name);
      }
    }
    while (saved().hasMore) await app.run(loadMoreSaved());
    expect(saved().items.map(({ name }) => name)).toEqual(
      CATEGORIES.flatMap((category) =>
        expected.filter((card) => card.category === category),
      ).map(({ name }) => name),
    );
  };
  await fc.assert(fc.asyncProperty(fc.array(step), holds), {
    seed: 6,
    numRuns: 15,
  });
});
