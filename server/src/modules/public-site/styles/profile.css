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
  display: grid;
  gap: 10px;
  margin-top: 18px;
}
.links a {
  display: grid;
  grid-template-columns: 18px minmax(0, 1fr) 18px;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  padding: 10px 17px;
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
  grid-column: 2;
}
.links .starred {
  border-color: #0000;
  background: var(--emphasis);
  color: var(--onEmphasis);
}
.starred::before {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path stroke='black' stroke-width='2' stroke-linejoin='round' d='m12 3 2.8 6 6.4.7-4.8 4.4 1.3 6.4-5.7-3.2-5.7 3.2 1.3-6.4-4.8-4.4 6.4-.7z'/></svg>");
  content: '';
  height: 18px;
}
.links a::after {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill='none' stroke='black' stroke-width='2.2' stroke-linecap='round' stroke-linejoin='round' d='M6 18 18 6M8 6h10v10'/></svg>");
  content: '';
  height: 18px;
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
