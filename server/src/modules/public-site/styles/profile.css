.bio {
  margin-top: 12px;
}
h2 {
  margin: 26px 2px 10px;
  font-size: 1.0625rem;
  font-weight: 600;
  text-align: start;
}
.links {
  margin-top: 18px;
}
.links a {
  position: relative;
  display: block;
  margin-top: 10px;
  padding: 15.5px 45px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  box-shadow: 0 1px 2px #0000000d;
  background: var(--surface);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  -webkit-tap-highlight-color: #0000;
}
.links span {
  display: block;
}
.links .starred {
  border-color: #0000;
  background: var(--emphasis);
  color: var(--onEmphasis);
}
/* Clip paths paint sooner than SVG masks, which matters above the fold. */
.starred::before,
.links a::after {
  content: '';
  position: absolute;
  top: calc(50% - 9px);
  width: 18px;
  height: 18px;
  background: currentColor;
}
.starred::before {
  left: 17px;
  clip-path: path(
    'M6.4 6L8.2 2.2Q9 0.6 9.8 2.2L11.6 6L15.8 6.6Q17.6 6.8 16.3 8.1L13.3 11L14 15.1Q14.3 16.9 12.7 16L9 14.1L5.3 16Q3.7 16.9 4 15.1L4.7 11L1.7 8.1Q0.4 6.8 2.2 6.6z'
  );
}
.links a::after {
  right: 17px;
  clip-path: path(
    'M6 3.6h7.5a.9.9 0 0 1 .9.9V12a.9.9 0 0 1-1.8 0V6.7l-7.45 7.45a.9.9 0 0 1-1.3-1.3L11.3 5.4H6a.9.9 0 0 1 0-1.8z'
  );
}
.links a:active,
.page-row:active {
  opacity: 0.8;
}
@media (hover: hover) {
  .links a:hover {
    border-color: var(--link);
    box-shadow: 0 4px 14px #00000024;
  }
  .page-row:hover {
    color: var(--link);
  }
}
@media (prefers-reduced-motion: no-preference) {
  .links a {
    transition: 0.2s ease-out;
  }
  .links a:active {
    scale: 0.97;
  }
}
.page-row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 54px;
  padding: 10px 2px;
  border-bottom: 1px solid var(--border);
  color: inherit;
  font-weight: 600;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}
.page-row span {
  flex: 1;
}
.page-row::after {
  --icon: var(--chevron);
  content: '';
  width: 17px;
  height: 17px;
}
summary::-webkit-details-marker {
  display: none;
}
[open] .page-row::after {
  rotate: 90deg;
}
details .text {
  padding: 14px 2px;
  border-bottom: 1px solid var(--border);
  text-align: start;
}
.address {
  margin-top: 24px;
  font-size: 0.9375rem;
}
.address::before {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill-rule='evenodd' d='M12 2a8 8 0 0 0-8 8c0 7 8 12 8 12s8-5 8-12a8 8 0 0 0-8-8m0 5a3 3 0 1 1 0 6 3 3 0 0 1 0-6'/></svg>");
  content: '';
  display: inline-block;
  width: 17px;
  height: 17px;
  margin-inline-end: 6px;
  vertical-align: -3px;
}
