export const textTones = {
  default: { color: "foreground", className: "text-foreground" },
  secondary: { color: "secondary", className: "text-secondary" },
  primary: { color: "primary", className: "text-primary" },
  onPrimary: { color: "onPrimary", className: "text-on-primary" },
  success: { color: "success", className: "text-success" },
  warning: { color: "warning", className: "text-warning" },
  danger: { color: "danger", className: "text-danger" },
  inverse: { color: "inverse", className: "text-inverse" },
} as const;

export type TextTone = keyof typeof textTones;

/** A soft background and the text tone that is legible on it. */
export const tones = {
  neutral: { className: "bg-muted", textTone: "default" },
  primary: { className: "bg-primary-soft", textTone: "primary" },
  success: { className: "bg-success-soft", textTone: "success" },
  warning: { className: "bg-warning-soft", textTone: "warning" },
  danger: { className: "bg-danger-soft", textTone: "danger" },
} as const;

export type Tone = keyof typeof tones;
