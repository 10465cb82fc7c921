import { lookUpZipCode } from "./zip-codes";

test.each([
  ["07837", "Glasser", "NJ"],
  ["75201", "Dallas", "TX"],
  ["00501", "Holtsville", "NY"],
  ["99950", "Ketchikan", "AK"],
  ["00901", "San Juan", "PR"],
])("ZIP code %s is %s, %s", async (zipCode, city, state) => {
  expect(await lookUpZipCode(zipCode)).toMatchObject({ zipCode, city, state });
});

test("a ZIP code has its position", async () => {
  expect(await lookUpZipCode("07837")).toMatchObject({
    lat: expect.closeTo(41, 0),
    lng: expect.closeTo(-74.6, 0),
  });
});

test.each(["75201-1234", "752011234", " 75201 1234 ", "75201-"])(
  "%j is read as 75201",
  async (text) => {
    expect((await lookUpZipCode(text))?.zipCode).toBe("75201");
  },
);

test.each(["", "7520", "00000", "Dallas", "75201-12345"])("%j is not a ZIP code", async (text) => {
  expect(await lookUpZipCode(text)).toBeNull();
});
