import { gradients, palettes } from "./tokens";

function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"] as const)("the %s palette", (scheme) => {
  test.each([
    ["foreground", "background"],
    ["secondary", "muted"],
    ["secondary", "primarySoft"],
    ["primary", "background"],
    ["primary", "primarySoft"],
    ["onPrimary", "primary"],
    ["success", "successSoft"],
    ["warning", "warningSoft"],
    ["danger", "dangerSoft"],
  ] as const)("%s on %s has a contrast of 4.5", (text, background) => {
    const colors = palettes[scheme];

    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.values(gradients).flat())("inverse text on %s has a contrast of 4.5", (stop) => {
  expect(getContrast(palettes.light.inverse, stop)).toBeGreaterThanOrEqual(4.5);
});
