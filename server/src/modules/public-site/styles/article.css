.back {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: 44px;
  margin-top: 4px;
  padding: 8px 18px 8px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.back:active {
  opacity: 0.8;
}
.back::before {
  --icon: var(--chevron);
  content: '';
  width: 16px;
  height: 16px;
  rotate: 180deg;
}
article {
  margin-top: 28px;
  line-height: 1.55;
  text-align: start;
}
article .text {
  margin-top: 12px;
}
.policy {
  overflow-wrap: anywhere;
}
.policy > * {
  margin-top: 12px;
}
.policy h2 {
  margin-top: 28px;
  font-size: 1.1875rem;
}
.policy :is(ul, ol) {
  padding-inline-start: 22px;
}
.policy li + li {
  margin-top: 6px;
}
