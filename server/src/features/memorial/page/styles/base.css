@font-face {
  font-family: Literata;
  font-display: swap;
  src: url(/m/fonts/literata-regular-extended.woff2);
  unicode-range: U+100-52F, U+1E00-1EFF;
}
@font-face {
  font-family: Literata;
  font-display: swap;
  src: url(/m/fonts/literata-regular.woff2);
  unicode-range: U+20-FF, U+2013-20AC;
}
@font-face {
  font-family: Literata;
  font-style: italic;
  font-display: swap;
  src: url(/m/fonts/literata-italic-extended.woff2);
  unicode-range: U+100-52F, U+1E00-1EFF;
}
@font-face {
  font-family: Literata;
  font-style: italic;
  font-display: swap;
  src: url(/m/fonts/literata-italic.woff2);
  unicode-range: U+20-FF, U+2013-20AC;
}

:root {
  --canvas: #f7f2ea;
  --surface: #fffcf7;
  --text: #2b2622;
  --soft: #514840;
  --line: #ddd2c2;
  --outline: #7d7265;
  --primary: #2d5044;
  --on-primary: #fffcf7;
  --memory: #6a4212;
  --glow: #f6e3c0;
  --gilt: #b9965f;
  --danger: #842a1f;
  --sans: system-ui, sans-serif;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --canvas: #191613;
    --surface: #24201c;
    --text: #e4dacb;
    --soft: #c4b8a7;
    --line: #3a342d;
    --outline: #8a7f71;
    --primary: #a3c2ae;
    --on-primary: #14201a;
    --memory: #ddb97f;
    --glow: #3b2c18;
    --gilt: #8f7447;
    --danger: #edac9f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  background: var(--canvas);
  color: var(--text);
  font:
    1.1875rem/1.7 Literata,
    Georgia,
    serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

h1,
h2,
h3 {
  font-weight: 400;
  line-height: 1.2;
  text-wrap: balance;
}
a {
  color: var(--primary);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.25em;
}
img {
  display: block;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 3px;
}

/* A short rule with a lozenge, as on an order of service. */
hr {
  width: 132px;
  height: 9px;
  margin: 28px auto;
  border: 0;
  overflow: visible;
  background: linear-gradient(to right, var(--gilt) 40%, transparent 0 60%, var(--gilt) 0) center / 100% 1px
    no-repeat;
  print-color-adjust: exact;
}
hr::after {
  content: '';
  display: block;
  width: 9px;
  height: 9px;
  margin: auto;
  background: var(--gilt);
  transform: rotate(45deg) scale(0.8);
}

.typed {
  white-space: pre-line;
}
.soft,
.soft a {
  color: var(--soft);
  font: 1rem/1.5 var(--sans);
}
.lead-in {
  color: var(--memory);
  font-size: 1.25rem;
  font-style: italic;
}
.back {
  display: inline-block;
  padding: 12px 4px;
  font: 1.0625rem/1.5 var(--sans);
}

.button,
button {
  display: inline-block;
  padding: 12px 22px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  color: var(--primary);
  font: 500 1.0625rem/1.45 var(--sans);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  border-color: var(--primary);
  background: var(--canvas);
}
button {
  width: 100%;
  margin-top: 20px;
  padding: 16px 22px;
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}

form {
  max-width: 34rem;
  margin-inline: auto;
  text-align: start;
}
form p {
  margin-top: 12px;
}
label {
  display: block;
  margin: 20px 0 8px;
  font: 600 1.0625rem/1.4 var(--sans);
}
input,
select,
textarea {
  display: block;
  width: 100%;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}
[aria-invalid] {
  border-color: var(--danger);
}
.error {
  color: var(--danger);
  font: 1.0625rem/1.5 var(--sans);
}

.note {
  width: min(100%, 36.5rem);
  margin: auto;
  padding: 48px 20px 12vh;
  text-align: center;
}
.note h1 {
  margin-top: 4px;
  font-size: 2rem;
}
.note .back {
  margin-top: 20px;
}

footer {
  display: grid;
  justify-items: center;
  margin-top: auto;
  padding: 40px 20px 28px;
  text-wrap: balance;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 12px;
}
