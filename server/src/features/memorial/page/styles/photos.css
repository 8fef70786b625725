/* Prints on an album's page. None is cropped, so nobody is cut out of a picture. */
.album {
  --row: 7rem;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px clamp(12px, 2vw, 24px);
}
/* Widths in proportion to their shapes make a row's prints about equally tall. */
.album figure {
  flex: calc(var(--shape) * 2) 1 calc(var(--shape) * var(--row));
  min-width: 0;
  max-width: calc(var(--shape) * var(--row) * 1.5);
  scroll-margin-top: 30vh;
}
.album a {
  display: block;
  padding: clamp(5px, 0.8vw, 10px);
  border: 1px solid var(--line);
  border-radius: 4px;
  background: var(--surface);
}
.album a:hover {
  border-color: var(--gilt);
}
.album img {
  width: 100%;
  height: auto;
  max-height: 80vh;
  object-fit: contain;
}
.album figcaption,
.viewer figcaption {
  margin-top: 10px;
  color: var(--soft);
  font-size: 1rem;
  font-style: italic;
  line-height: 1.45;
  text-align: center;
  text-wrap: balance;
}
.album.few {
  --row: 18rem;
}
.tall {
  --shape: 0.77;
}
.square {
  --shape: 1;
}
.landscape {
  --shape: 1.33;
}
.wide {
  --shape: 1.5;
}
.panorama {
  --shape: 1.9;
}

@media (min-width: 40em) {
  .album {
    --row: 13rem;
  }
  .album:has(+ details) {
    --row: 9.5rem;
  }
}

summary.button {
  display: block;
  width: fit-content;
  margin: 32px auto 0;
  list-style: none;
}
summary::-webkit-details-marker,
[open] .closed,
:not([open]) > summary .opened {
  display: none;
}
details .album {
  margin-top: 32px;
}

.viewer {
  display: grid;
  grid-template: auto minmax(12rem, 1fr) auto / 100%;
  justify-items: center;
  gap: 12px;
  height: 100svh;
  padding: 8px 16px 20px;
}
.viewer figure {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 100%;
}
.viewer img {
  width: 100%;
  height: auto;
  min-height: 0;
  object-fit: scale-down;
}
.viewer figcaption {
  font-size: 1.1875rem;
}
.viewer nav {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 16px;
  width: min(100%, 28rem);
}
.viewer h1 {
  color: var(--soft);
  font-size: 1rem;
}
