import { phoneTimeZone } from "@utils/locale";
import { phone } from "../support/phone";

afterEach(() => jest.restoreAllMocks());

const offsetNameOf = (timeZone) =>
  new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "shortOffset" })
    .formatToParts()
    .at(-1).value;

test("a named time zone is sent as it is", () => {
  phone.setRegion("it-IT", "Europe/Rome");
  expect(phoneTimeZone()).toBe("Europe/Rome");
});

test.each([
  ["GMT+0100", -60, "GMT+1"],
  ["GMT+09:00", -540, "GMT+9"],
  ["GMT-8", 480, "GMT-8"],
  ["GMT+0545", -345, "GMT+6"],
  [null, 300, "GMT-5"],
])("the phone's %p becomes a zone that Intl knows", (given, minutes, name) => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(minutes);
  phone.setRegion("en-GB", given);
  expect(offsetNameOf(phoneTimeZone())).toBe(name);
});
