<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="same-origin" />
    <meta
      name="description"
      content="A quiet place to write, talk, remember and plan after someone has died."
    />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Grief Support Companion</title>
    <style>
      /* The page's colour before the app has loaded, so that nothing flashes white at night. */
      :root {
        color-scheme: light dark;
        --canvas: #f7f2ea;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --canvas: #191613;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        background: var(--canvas);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      html :focus-visible {
        outline: 3px solid var(--primary);
        outline-offset: 2px;
      }
      html :is(main, h1):focus-visible {
        outline: none;
      }
      a,
      button,
      [tabindex] {
        transition:
          background-color 120ms,
          opacity 120ms;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
          animation-duration: 1ms !important;
          animation-iteration-count: 1 !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      This app needs JavaScript. If you need help now, call your local emergency number, or find a helpline at
      <a href="https://findahelpline.com">findahelpline.com</a>.
    </noscript>
    <div id="root"></div>
  </body>
</html>
