/* The colors are the app's theme tokens. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #eef1f9;
  --on-surface: #10151f;
  --on-surface-variant: #535b6b;
  --accent: #1d3ba8;
  --on-accent: #ffffff;
  --accent-container: #dce3f8;
  --separator: #e4e7ee;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1122;
    --surface: #1d2544;
    --on-surface: #ffffff;
    --on-surface-variant: #aab3d3;
    --accent: #93a8ff;
    --on-accent: #0d1122;
    --accent-container: #2c3a78;
    --separator: #2b3352;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0;
  background: linear-gradient(var(--accent-container), var(--background) 15rem) no-repeat var(--background);
  color: var(--on-surface);
  font: 1.0625rem/1.5 system-ui, sans-serif;
  overflow-wrap: break-word;
}
main, footer { max-width: 40rem; margin: 0 auto; padding: 0 24px; }
h1, h2, .brand { font-family: ui-rounded, system-ui, sans-serif; font-weight: 700; line-height: 1.15; }
h1 { margin: 4px 0 0; font-size: 1.875rem; letter-spacing: -0.02em; }
h2 { margin: 32px 0 8px; font-size: 1.3125rem; letter-spacing: -0.01em; }
p { margin: 0 0 12px; }
a { color: var(--accent); }
a:active, summary:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
header { display: flex; align-items: center; justify-content: space-between; gap: 12px; padding: 24px 0 12px; }
.brand { margin: 0; color: var(--accent); }
.companion { flex: none; width: 112px; }
.companion svg { display: block; width: 100%; height: auto; }
.lead, dd, details p { color: var(--on-surface-variant); }
.note { margin: 20px 0; padding: 16px; border-radius: 14px; background: var(--surface); }
dl, dd { margin: 0; }
dt { padding-top: 12px; font-weight: 600; }
dd { padding: 2px 0 12px; }
dd:not(:last-child), details { border-bottom: 1px solid var(--separator); }
summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 60px;
  padding: 8px 4px 8px 0;
  font-weight: 500;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker { display: none; }
summary::after {
  content: '';
  flex: none;
  width: 9px;
  height: 9px;
  border: solid var(--on-surface-variant);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
details[open] summary::after { transform: rotate(225deg); }
ol { margin: 0; padding: 0; list-style: none; counter-reset: step; }
ol li { position: relative; padding: 12px 0 12px 2.75rem; counter-increment: step; }
ol li::before {
  content: counter(step);
  position: absolute;
  top: 9px;
  left: 0;
  width: 2rem;
  border-radius: 50%;
  background: var(--accent-container);
  font-weight: 700;
  line-height: 2rem;
  text-align: center;
}
.button {
  display: block;
  margin-top: 16px;
  padding: 13px 24px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
footer { margin-top: 40px; padding-bottom: 32px; color: var(--on-surface-variant); font-size: 0.875rem; }
nav { display: flex; flex-wrap: wrap; gap: 6px; margin-bottom: 16px; }
nav a { padding: 12px; border-radius: 999px; background: var(--surface); color: var(--on-surface); text-decoration: none; }
nav a[aria-current] { background: var(--accent-container); font-weight: 600; }
