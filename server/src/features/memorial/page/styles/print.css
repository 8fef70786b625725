@page {
  margin: 18mm;
}

@media print {
  :root {
    --canvas: white;
    --surface: white;
    --glow: white;
    font-size: 9.5pt;
  }
  body {
    display: block;
  }
  p,
  blockquote {
    orphans: 3;
    widows: 3;
  }
  h2,
  h3 {
    break-after: avoid;
  }
  h2 {
    margin-bottom: 14pt;
  }
  section {
    padding: 20pt 0 0;
  }
  figure,
  #service,
  #donations {
    break-inside: avoid;
  }
  .opening {
    padding: 0 0 8pt;
    background: none;
  }
  .window {
    width: 55mm;
  }
  .album {
    --row: 36mm;
  }
  .album:has(+ details) {
    --row: 25mm;
  }
  .album.few {
    --row: 54mm;
  }
  .quotations {
    columns: 1;
    max-width: 42rem;
    margin: 0 auto;
  }
  .quotations figure {
    margin-bottom: 10pt;
    padding: 12pt 16pt;
  }
  .quotations figure::before {
    content: none;
  }
  details::details-content {
    content-visibility: visible;
  }
  #share,
  body .on-screen,
  summary.button,
  .button:not(.printed) {
    display: none;
  }

  /* Nobody can press a link on paper, so its address is spelt out. */
  .actions .printed {
    max-width: none;
    padding: 0;
    border: 0;
    color: inherit;
    font: inherit;
  }
  .printed::after {
    content: ': ' attr(href);
  }
}
