import { palettes, radii } from "./tokens";

/** gluestack supplies behavior only; the components that wrap it pass the active scheme's colors. */
export const gluestackConfig = { aliases: {}, tokens: { colors: palettes.light, radii } };
