/* The app's color tokens, applied to the Tabler components that starlette-admin ships. */
:root,
:root[data-bs-theme] {
  --background: light-dark(#f7f8fc, #060c17);
  --surface: light-dark(#ffffff, #0b1220);
  --muted: light-dark(#eef1f7, #111a2b);
  --text: light-dark(#141f33, #ffffff);
  --secondary-text: light-dark(#566074, #a8abb0);
  --divider: light-dark(#dcdfe8, #232b3a);
  --primary: light-dark(#7c35e8, #ab8ae6);
  --on-primary: light-dark(#ffffff, #140b26);
  --primary-soft: light-dark(#efe7fc, #1f1640);
  --success: light-dark(#047857, #34d399);
  --success-soft: light-dark(#e0f4ec, #0b2a26);
  --warning: light-dark(#92400e, #fbbf24);
  --warning-soft: light-dark(#fdf1dc, #2a2110);
  --danger: light-dark(#b91c1c, #f87171);
  --danger-soft: light-dark(#fdeaea, #2c141c);

  --tblr-font-sans-serif: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif;
  --tblr-primary: var(--primary);
  --tblr-primary-fg: var(--on-primary);
  --tblr-primary-rgb: 124, 53, 232;
  --tblr-success: var(--success);
  --tblr-warning: var(--warning);
  --tblr-danger: var(--danger);
  --tblr-danger-fg: var(--on-primary);
  --tblr-secondary: var(--secondary-text);
  --tblr-body-bg: var(--background);
  --tblr-body-color: var(--text);
  --tblr-bg-surface: var(--surface);
  --tblr-bg-forms: var(--surface);
  --tblr-bg-surface-secondary: var(--muted);
  --tblr-bg-surface-tertiary: var(--surface);
  --tblr-border-color: var(--divider);
  --tblr-border-color-translucent: var(--divider);
  --tblr-icon-color: var(--secondary-text);
  --tblr-border-radius: 10px;
  --tblr-border-radius-lg: 16px;
}

body {
  font-feature-settings: "tnum";
  letter-spacing: 0;
}
h1 {
  margin: 0;
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.875rem;
}
a,
a:hover {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.tone-muted {
  color: var(--secondary-text);
  background: var(--muted);
}
.tone-primary {
  color: var(--primary);
  background: var(--primary-soft);
}
.tone-success {
  color: var(--success);
  background: var(--success-soft);
}
.tone-warning {
  color: var(--warning);
  background: var(--warning-soft);
}
.tone-danger {
  color: var(--danger);
  background: var(--danger-soft);
}

.btn {
  padding-inline: 1.125rem;
  border-radius: 999px;
  box-shadow: none;
  font-weight: 600;
}
.btn:not(.btn-primary, .btn-danger) {
  border-color: color-mix(in srgb, var(--secondary-text) 35%, var(--surface));
}
.btn-sm {
  min-height: 1.875rem;
  padding-inline: 0.75rem;
  font-size: 0.8125rem;
}
.btn-primary,
.btn-danger {
  color: var(--on-primary);
}
.btn-primary:hover {
  background: color-mix(in srgb, var(--primary) 88%, var(--text));
}
.btn-danger:hover {
  background: color-mix(in srgb, var(--danger) 88%, var(--text));
}
form[aria-busy] button {
  opacity: 0.6;
  cursor: progress;
}

.card {
  overflow: hidden;
  border-radius: 16px;
  box-shadow: none;
}
.card-header {
  justify-content: space-between;
  gap: 0.75rem;
  min-height: 3.5rem;
  padding-block: 0.625rem;
}
.card-title {
  margin: 0;
  font-size: 1rem;
  font-weight: 600;
}
.table thead th {
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}
.table td {
  overflow-wrap: break-word;
}
.table-responsive {
  position: relative;
}

.form-control,
.form-select {
  box-shadow: none;
}
.form-control:focus,
.form-select:focus {
  border-color: var(--primary);
  box-shadow: 0 0 0 3px var(--primary-soft);
}
textarea.form-control {
  field-sizing: content;
  min-height: 6rem;
  max-height: 28rem;
}
.form-control::placeholder {
  color: var(--secondary-text);
}
.form-control.is-invalid,
.form-select.is-invalid {
  --tblr-form-select-bg-icon: none;
  border-color: var(--danger);
}
.form-control.is-invalid {
  background-image: none;
}
.form-check-input {
  border-color: var(--secondary-text);
}
.form-check-input[type="checkbox"] {
  border-radius: 6px;
}
.form-label {
  margin-bottom: 0.375rem;
  font-weight: 600;
}
.input-icon-addon {
  font-size: 0.875rem;
}
progress {
  display: block;
  width: 100%;
  height: 1.25rem;
  accent-color: var(--primary);
}
