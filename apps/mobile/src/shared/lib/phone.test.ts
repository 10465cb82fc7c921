import { formatPhone, parsePhone } from "./phone";

test.each(["2145550142", "(214) 555-0142", "+1 214 555 0142", "1-214-555-0142", "214.555.0142"])(
  "%p is parsed into E.164",
  (text) => {
    expect(parsePhone(text)).toBe("+12145550142");
  },
);

test.each(["555-0142", "+44 20 7946 0000", "0145550142", "2145550142@example.com"])(
  "%p is not a US phone number",
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

test("a US number is formatted, and other text is left as it is", () => {
  expect(["+12145550142", "911"].map(formatPhone)).toEqual(["(214) 555-0142", "911"]);
});
