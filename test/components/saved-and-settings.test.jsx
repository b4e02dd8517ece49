import { fireEvent, screen } from "@testing-library/react-native";
import { toggleSaved } from "@redux/slices/saved";
import { cardOf } from "../support/canned-replies";
import { withFakeBackend } from "../support/fake-backend";
import { EMAIL } from "../support/store";
import { find, findText, openSignedIn, press } from "./app";

const backend = withFakeBackend();

test("a saved row shows its price as it was, and goes only once confirmed", async () => {
  await openSignedIn((store) => store.say("hotel in Lisbon"));
  await press("card-star");
  await press("tab-saved");
  expect(await find("saved-row")).toHaveTextContent(
    /Hotel Miradouro€384.*price when saved/,
  );
  fireEvent(await find("saved-row"), "longPress");
  await press("confirm-cancel");
  await press("saved-remove");
  await press("confirm-accept");
  await findText("Star a result to keep it here.");
  await press("tab-chat");
  expect(await find("card-star")).not.toBeChecked();
});

test("a link that is not https does not open", async () => {
  const card = cardOf({
    category: "bus",
    name: "Buses to Porto",
    partnerUrl: "http://buses.example/porto",
    partnerName: "Example Buses",
  });
  await openSignedIn((store) => store.run(toggleSaved(card)));
  await press("tab-saved");
  await press("saved-row");
  expect(await find("toast")).toHaveTextContent(/Only secure/);
  expect(screen.queryByTestId("browser-close")).toBeNull();
});

test("the interface changes language at once", async () => {
  await openSignedIn();
  await press("tab-settings");
  await press("ui-language");
  fireEvent.press(screen.getByRole("radio", { name: "Italiano" }));
  await findText("Lingua dell’app");
  expect(await find("tab-saved")).toHaveTextContent("Salvati");
});

// Testing Library reads `aria-label` too, which these native views do not.
test("sliders and saved rows are named for a phone's screen reader", async () => {
  await openSignedIn((store) => store.say("hotel in Lisbon"));
  await press("card-star");
  await press("tab-saved");
  expect((await find("saved-row")).props.accessibilityLabel).toMatch(
    /^Hotel Miradouro, €384/,
  );
  await press("tab-settings");
  expect((await find("voice-pitch")).props).toMatchObject({
    accessibilityLabel: "Pitch",
    accessibilityValue: { text: "1.0" },
  });
});

test("deleting asks twice, and says so when the server is out of reach", async () => {
  await openSignedIn();
  await press("tab-settings");
  await press("delete-account");
  await press("confirm-accept");
  expect(backend.requestsTo("/account")).toEqual([]);

  backend.failNext("/account", "unreachable");
  await press("confirm-accept");
  expect(await find("confirm-error")).toHaveTextContent(
    /Can’t reach the server/,
  );
  expect(backend.users.has(EMAIL)).toBe(true);

  await press("confirm-accept");
  await find("age-checkbox");
  expect(backend.users.has(EMAIL)).toBe(false);
});
