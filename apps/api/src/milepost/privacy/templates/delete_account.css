:root {
  color-scheme: light dark;
  --background: #f7f8fc; --muted: #eef1f7; --text: #141f33; --secondary: #566074; --divider: #dcdfe8;
  --primary: #7c35e8; --on-primary: #ffffff; --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root { --background: #060c17; --muted: #111a2b; --text: #ffffff; --secondary: #a8abb0; --divider: #232b3a;
  --primary: #ab8ae6; --on-primary: #140b26; --danger: #f87171; }
}
* { box-sizing: border-box; }
body { max-width: 32rem; margin: 0 auto; padding: 0 1.25rem 2rem; background: var(--background); color: var(--text); font: 1rem/1.5 -apple-system, "Segoe UI", Roboto, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; justify-content: space-between; padding: 1rem 0; }
.brand { color: var(--primary); font-size: 1.375rem; font-weight: 700; }
h1 { margin: 1rem 0 0.5rem; font-size: 1.625rem; line-height: 1.25; }
p, dd, footer { margin: 0 0 1rem; color: var(--secondary); }
strong { color: var(--text); }
dt { padding-top: 1rem; border-top: 1px solid var(--divider); font-weight: 600; }
a { display: inline-block; padding: 0.625rem 0; color: var(--primary); font-weight: 600; }
label { display: block; margin: 1.5rem 0 0.5rem; font-weight: 600; }
input, button { width: 100%; min-height: 3.5rem; padding: 0 1rem; font: inherit; }
input { border: 1px solid var(--secondary); border-radius: 1rem; background: var(--muted); color: inherit; }
button { margin: 1rem 0; border: 0; border-radius: 1.75rem; background: var(--primary); color: var(--on-primary); font-weight: 700; cursor: pointer; }
button:active { opacity: 0.85; }
button.danger { background: var(--danger); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.error { margin: 0.5rem 0 0; color: var(--danger); }
footer { margin-top: 1.5rem; padding-top: 0.5rem; border-top: 1px solid var(--divider); }
