.opening {
  display: grid;
  flex-grow: 1;
  place-content: center;
  justify-items: center;
  padding: clamp(48px, 7vh, 80px) 20px 32px;
  text-align: center;
  background: radial-gradient(ellipse min(130vw, 760px) 56% at 50% 40%, var(--glow), transparent);
}

.window {
  width: clamp(216px, 31vh, 288px);
  margin-bottom: 28px;
  padding: 9px;
  border: 1px solid var(--gilt);
  border-radius: 999px 999px 40px 40px;
}
.window img {
  width: 100%;
  aspect-ratio: 4 / 5;
  border-radius: 999px 999px 16px 16px;
  background: var(--surface);
  object-fit: cover;
  /* Faces are usually above the middle. */
  object-position: 50% 25%;
}
.locket {
  display: grid;
  place-items: center;
  width: 124px;
  height: 124px;
  margin: 9px 0 40px;
  border-radius: 50%;
  outline: 1px solid var(--gilt);
  outline-offset: 8px;
  background: var(--surface);
  color: var(--memory);
  font-size: 64px;
  font-style: italic;
  line-height: 1;
}

.opening h1 {
  max-width: 15em;
  margin: 4px 0 16px;
  font-size: clamp(2.5rem, 1.6rem + 4.4vw, 4.5rem);
  line-height: 1.08;
  letter-spacing: -0.02em;
}
.opening h1.long {
  font-size: clamp(1.9rem, 1.3rem + 3vw, 3.25rem);
  line-height: 1.15;
}
.dates {
  color: var(--soft);
  font-variant-numeric: oldstyle-nums;
}
.dates span {
  display: inline-block;
}
.opening hr {
  margin-block: 24px;
}
.headline {
  max-width: 26em;
  font-size: clamp(1.3rem, 1.1rem + 0.9vw, 1.65rem);
  font-style: italic;
  line-height: 1.45;
  text-wrap: balance;
}

.contents {
  padding: 0 12px;
  font: 1.0625rem/1.5 var(--sans);
  text-align: center;
  text-wrap: balance;
}
.contents a {
  display: inline-block;
  padding: 12px 10px;
  text-decoration-color: var(--gilt);
}

.preview {
  padding: 12px 20px;
  background: var(--primary);
  color: var(--on-primary);
  font: 1rem/1.5 var(--sans);
  text-align: center;
}
