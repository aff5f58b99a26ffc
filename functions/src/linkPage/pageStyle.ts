/** functions/build.ts copies the font next to the bundle under this name. */
export const TITLE_FONT_FILE = 'PlusJakartaSans_700Bold.ttf';

/** The colours are the app's dark theme, as on its Home screen. */
export const PAGE_STYLE = `
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('${TITLE_FONT_FILE}');
}
:root {
  color-scheme: dark;
  --background: #0c1114;
  --card: #1a2226;
  --field: #232d32;
  --outline: #4c5b5c;
  --text: #edf3f2;
  --secondary-text: #b2bfc1;
  --accent: #5cf0cf;
  --title-font: 'Plus Jakarta Sans', system-ui, sans-serif;
}
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 system-ui, sans-serif;
}
main {
  display: flex;
  flex-direction: column;
  justify-content: center;
  max-width: 28rem;
  min-height: 100svh;
  margin: auto;
  padding: 16px 24px 24px;
}
.illustration { flex: 1 1 0; width: 100%; min-height: 120px; max-height: 340px; }
.illustration .ring { fill: none; stroke: var(--accent); stroke-width: 1.5; }
.illustration text { fill: var(--background); font: 700 17px var(--title-font); text-anchor: middle; }
.brand { margin-top: 12px; color: var(--accent); font: 700 1.25rem var(--title-font); }
h1 { margin: 8px 0; font: 700 clamp(1.75rem, 8.5vw, 2.25rem)/1.12 var(--title-font); letter-spacing: -0.03em; text-wrap: balance; }
h2 { font: 700 1rem var(--title-font); }
.secondary { color: var(--secondary-text); }
.small { font-size: 0.875rem; }
.buttons { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
.button {
  display: flex;
  flex: 1 1 0;
  align-items: center;
  justify-content: center;
  min-width: max-content;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 28px;
  background: none;
  color: var(--text);
  font: 700 1rem var(--title-font);
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.7; }
.button:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
.button.primary { border-color: var(--accent); background: var(--accent); color: var(--background); }
#status:not(:empty) { margin-top: 12px; color: var(--accent); }
.warning { margin-top: 16px; padding: 12px 16px; border-radius: 16px; background: #3a2e10; color: #ffc457; }
.card { margin-top: 16px; padding: 16px; border-radius: 20px; background: var(--card); }
.card p { margin-top: 4px; }
.card .buttons { margin-top: 12px; }
.card .button { min-height: 46px; padding: 0 12px; border: 0; background: var(--field); font-size: 0.9375rem; }
footer { margin-top: 16px; text-align: center; }
`;
