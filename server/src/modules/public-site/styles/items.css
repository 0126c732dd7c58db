.items {
  display: grid;
  gap: 10px;
  padding: 0;
  list-style: none;
  font-size: 0.9375rem;
  text-align: start;
}
.with-images {
  grid-template-columns: repeat(auto-fill, minmax(max(8.25rem, 30%), 1fr));
}
.with-images:not(:has(li:nth-child(3))) {
  grid-template-columns: 1fr 1fr;
}
/* Cards outside the viewport are not laid out, so 100 of them do not delay the first paint. */
.items li {
  position: relative;
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--cardRadius);
  background: var(--surface);
  content-visibility: auto;
  contain-intrinsic-height: auto 100px;
}
.with-images li {
  contain-intrinsic-height: auto 280px;
}
.item-image {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 1;
  background: var(--stripeAlternate);
}
.product {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill='none' stroke='black' stroke-width='2.2' stroke-linecap='round' stroke-linejoin='round' d='M3 3h9l10 10-9 9L3 12zm5 5h.1'/></svg>");
}
.service {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill='none' stroke='black' stroke-width='2.2' stroke-linecap='round' stroke-linejoin='round' d='M4 5h16v16H4zM8 3v4m8-4v4m-7.5 7 2.5 2.5 4.5-5'/></svg>");
}
div.item-image::before {
  content: '';
  display: block;
  height: 100%;
  mask-size: 44px;
  color: var(--link);
}
.item-summary {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 10px 12px;
}
.items:not(.with-images) .item-summary {
  padding: 12px 16px;
}
h3 {
  font-size: 1em;
  font-weight: 600;
}
.price {
  font-variant-numeric: tabular-nums;
}
.excerpt {
  display: -webkit-box;
  margin: 3px 0 5px;
  font-size: 0.8125rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
button {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}
.item-summary button {
  align-self: start;
  margin-top: auto;
  color: var(--link);
  font-size: 0.8125rem;
  font-weight: 600;
}
/* Extends the button's hit area over the whole card. */
.item-summary button::before {
  content: '';
  position: absolute;
  inset: 0;
  opacity: 0;
}
.item-summary button::after {
  --icon: var(--chevron);
  content: '';
  display: inline-block;
  width: 11px;
  height: 11px;
  margin: 0 3px -1px;
}
.items li:has(> .item-summary button:active) {
  opacity: 0.8;
}
/* A browser without popovers shows the description inside the card instead. */
.sheet > :not(.text) {
  display: none;
}
.sheet .text {
  padding: 10px 12px;
}
.sheet:popover-open {
  width: min(100% - 16px, 440px);
  max-height: 88dvh;
  margin: auto auto 8px;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  color: inherit;
  font-size: 1rem;
  overscroll-behavior: contain;
  pointer-events: auto;
}
.sheet::backdrop {
  background: #000000a6;
}
/* A tap on the backdrop closes the sheet without also activating the link beneath it. */
body:has(:popover-open) {
  pointer-events: none;
}
.sheet:popover-open > * {
  display: block;
}
.sheet:popover-open > button {
  position: sticky;
  top: 10px;
  width: 44px;
  height: 44px;
  margin: 0 10px -44px auto;
  padding: 13px;
  border-radius: 50%;
  box-shadow: 0 0 0 1px var(--border);
  background: var(--surface);
  color: inherit;
}
.sheet button::before {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill='none' stroke='black' stroke-width='2.2' stroke-linecap='round' stroke-linejoin='round' d='m6 6 12 12M18 6 6 18'/></svg>");
  content: '';
  display: block;
  height: 18px;
}
.sheet h3 {
  padding: 18px 20px 0;
  font-size: 1.25rem;
}
.sheet button + h3 {
  padding-right: 64px;
}
.sheet .price {
  padding: 0 20px;
}
.sheet:popover-open .text {
  padding: 12px 20px 24px;
}
@media (min-width: 600px) {
  .sheet:popover-open {
    margin: auto;
  }
}
