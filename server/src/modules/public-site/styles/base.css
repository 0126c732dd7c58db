* {
  box-sizing: border-box;
  margin: 0;
}
/* These draw their `--icon` in the text color. */
.address::before,
.back::before,
.item-image::before,
.logo::before,
.page-row::after,
button::before,
button::after {
  flex: none;
  mask: var(--icon) center / contain no-repeat;
  background: currentColor;
}
html {
  --chevron: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill='none' stroke='black' stroke-width='2.2' stroke-linecap='round' stroke-linejoin='round' d='m9 5 7 7-7 7'/></svg>");
  --cardRadius: min(var(--radius), 22px);
  background: var(--backgroundBottom);
  color-scheme: var(--colorScheme);
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: linear-gradient(var(--backgroundTop), var(--backgroundBottom));
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  text-align: center;
}
.awning {
  --width: min(100vw / 9, 64px);
  --tile: calc(var(--width) * 2);
  height: 124px;
  background: linear-gradient(
      90deg,
      var(--stripeAlternate) 25%,
      var(--stripe) 0 75%,
      var(--stripeAlternate) 0
    )
    center / var(--tile);
  mask:
    linear-gradient(#000 0 0) top / 100% calc(100% - var(--width) / 2) no-repeat,
    radial-gradient(closest-side, #000 calc(100% - 0.5px), #0000) bottom / var(--width) var(--width)
      repeat-x;
}
main {
  flex: 1;
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
  padding: 0 20px;
}
.logo {
  position: relative;
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  margin: -58px auto 10px;
  overflow: hidden;
  border-radius: 28px;
  box-shadow: 0 0 0 5px var(--backgroundTop);
  background: var(--emphasis);
  color: var(--onEmphasis);
  font-size: 42px;
  font-weight: 700;
}
img.logo {
  background: var(--logoPlaceholder) center / cover var(--surface);
}
/* Clipping keeps stacked combining marks inside their own line. */
h1,
h3,
p,
span {
  overflow: hidden;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.7rem;
  line-height: 1.3;
  letter-spacing: -0.02em;
}
a {
  color: var(--link);
  text-underline-offset: 3px;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
.muted {
  color: var(--textMuted);
}
.text p {
  min-height: 1.45em;
  white-space: pre-wrap;
}
.text :focus-visible {
  outline-offset: -2px;
}
footer {
  padding: 36px 12px 20px;
  color: var(--textMuted);
  font-size: 0.8125rem;
}
footer a {
  display: inline-block;
  padding: 13px 0;
  color: inherit;
  text-decoration: none;
}
footer a:hover {
  text-decoration: underline;
}
