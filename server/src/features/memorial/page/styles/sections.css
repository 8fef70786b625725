section {
  max-width: 1080px;
  margin-inline: auto;
  padding: clamp(36px, 5vw, 56px) 20px;
}
h2 {
  margin-bottom: 32px;
  color: var(--memory);
  font-size: clamp(1.75rem, 1.5rem + 1vw, 2.25rem);
  font-style: italic;
  text-align: center;
}

.life {
  max-width: 38rem;
  margin-inline: auto;
  font-size: 1.25rem;
}
.life > * + *,
.life blockquote > * + * {
  margin-top: 1.1em;
}
.life h3 {
  margin: 1.8em 0 -0.4em;
  font-size: 1.5rem;
}
.life h3:first-child {
  margin-top: 0;
}
.life ol {
  padding: 0;
  list-style-position: inside;
}
.life ul {
  padding-inline-start: 1.1em;
}
.life ::marker {
  color: var(--memory);
}
.life blockquote {
  padding-inline-start: 24px;
  border-inline-start: 1px solid var(--gilt);
  color: var(--memory);
  font-style: italic;
}

.notice,
.giving {
  max-width: 46rem;
  margin-inline: auto;
  text-align: center;
}
.notice {
  padding: clamp(32px, 5vw, 52px) clamp(24px, 4vw, 44px);
  border-radius: 6px;
  background: var(--surface);
  border: 1px solid var(--line);
  outline: 1px solid var(--gilt);
  outline-offset: -10px;
}
.notice > * + * {
  margin-top: 28px;
}
.notice dl {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 32px;
}
.notice dl div {
  flex: 1 1 15rem;
}
.notice dt {
  margin-bottom: 4px;
  color: var(--memory);
  font-style: italic;
}
.notice dd {
  color: var(--soft);
  text-wrap: balance;
}
.notice .fact,
.giving .fact {
  margin-bottom: 4px;
  color: var(--text);
  font-size: 1.4rem;
  line-height: 1.35;
  text-wrap: balance;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
}
.notice .button {
  flex: 1 1 12rem;
  max-width: 20rem;
  padding-inline: 12px;
}
.giving > * + * {
  margin-top: 12px;
}
.giving .actions {
  margin-top: 24px;
}

.quotations {
  columns: 24rem 2;
  gap: 24px;
}
.quotations:has(> :only-child) {
  max-width: 38rem;
  margin-inline: auto;
  columns: 1;
}
.quotations figure {
  margin-bottom: 24px;
  padding: clamp(24px, 3vw, 36px);
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--surface);
  break-inside: avoid;
}
.quotations figure::before {
  content: '“' / '';
  display: block;
  height: 36px;
  color: var(--gilt);
  font-size: 72px;
  line-height: 1;
}
.quotations figcaption {
  margin-top: 16px;
  color: var(--memory);
  font-style: italic;
}

.visitors {
  gap: 56px;
}
.visitors figure {
  padding: 24px 0 4px;
  border-width: 1px 0 0;
  border-radius: 0;
  background: none;
}
.visitors figure::before {
  content: none;
}
