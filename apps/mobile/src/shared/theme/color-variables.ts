/** Converts a token name such as `primarySoft` to its utility class name, `primary-soft`. */
export function toColorClassName(tokenName: string): string {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function toColorVariableName(tokenName: string): `--${string}` {
  return `--color-${toColorClassName(tokenName)}`;
}
