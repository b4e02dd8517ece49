import { isHttps } from "@utils/links";
import { isEmail } from "@utils/rules";

test.each([
  ["https://partner.example/search?q=a%20b#top", true],
  ["HTTPS://partner.example", true],
  ["https://partner.example/@shop", true],
  ["http://partner.example", false],
  ["intent://partner.example#https://", false],
  [" https://partner.example", false],
  ["https://bank.example@other.example", false],
  ["https:///path", false],
  [null, false],
])("isHttps(%p) is %p", (url, expected) => {
  expect(isHttps(url)).toBe(expected);
});

test.each([
  [" ada+trips@mail.example.co.uk ", true],
  ["ada@example", false],
  ["ada@example..com", false],
  ["ada lovelace@example.com", false],
  [`${"a".repeat(250)}@example.com`, false],
])("isEmail(%p) is %p", (text, expected) => {
  expect(isEmail(text)).toBe(expected);
});
