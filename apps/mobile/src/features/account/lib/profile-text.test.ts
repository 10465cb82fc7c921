import { getInitials } from "./profile-text";

test.each([
  ["Jordan Sample", "JS"],
  ["maría del Carmen Ávila", "MÁ"],
  ["Jordan", "J"],
  ["", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
