.search {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill='none' stroke='black' stroke-width='2.2' stroke-linecap='round' stroke-linejoin='round' d='M16 16a7.5 7.5 0 1 0-.1.1L21 21'/></svg>");
}
.clock {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill='none' stroke='black' stroke-width='2.2' stroke-linecap='round' stroke-linejoin='round' d='M12 3a9 9 0 1 0 .1 0M12 7v5l4 2'/></svg>");
}
.brand-mark {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='172 172 680 680'><path d='M262 232h500l90 238a68 68 0 0 1-136 0 68 68 0 0 1-136 0 68 68 0 0 1-136 0 68 68 0 0 1-136 0 68 68 0 0 1-136 0z'/><path stroke='black' stroke-width='60' stroke-linecap='round' d='M322 652h380M402 754h220'/></svg>");
}
.logo:empty::before {
  content: '';
  width: 46px;
  height: 46px;
}
.lead {
  max-width: 24rem;
  margin: 6px auto 0;
}
.example-url {
  margin-top: 24px;
  padding: 16px 20px;
  border-radius: var(--radius);
  background: var(--stripeAlternate);
}
.steps {
  display: grid;
  gap: 18px;
  margin-top: 16px;
  padding: 22px 20px 22px 44px;
  border: 1px solid var(--border);
  border-radius: var(--cardRadius);
  background: var(--surface);
  color: var(--textMuted);
  text-align: start;
}
.steps b {
  display: block;
  color: var(--text);
  font-weight: 600;
}
.steps ::marker {
  color: var(--link);
  font-weight: 700;
}
.site-links {
  margin-top: 12px;
}
.site-links a {
  display: inline-block;
  padding: 11px 8px;
}
