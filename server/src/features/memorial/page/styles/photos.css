/* Prints on an album's page. None is cropped, so nobody is cut out of a picture. */
.album {
  --across: 2;
  --gap: clamp(12px, 2vw, 24px);
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: center;
  gap: 28px var(--gap);
}
.album figure {
  width: calc((100% + var(--gap)) / var(--across) - var(--gap) - 0.1px);
  max-width: 36rem;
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
.album.of-1,
.album.of-2 {
  --across: 1;
}

@media (min-width: 40em) {
  .album {
    --across: 3;
  }
  .album.of-2 {
    --across: 2;
  }
  .album.of-4 {
    --across: 4;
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
