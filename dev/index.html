<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Checkleaf</title>
    <link rel="icon" href="/logo.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
        flex-direction: column;
        position: relative;
      }
      /* A phone draws no focus ring and no permanent scroll bar. */
      input,
      textarea,
      div {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* With `?keyboard`, a focused input takes the room of an on-screen keyboard. */
      body.keyboard:has(input:not([type='checkbox']):focus, textarea:focus) {
        #root {
          height: calc(100% - var(--keyboard-height) + var(--bottom-inset));
        }
        &::after {
          content: '';
          position: fixed;
          inset: auto 0 0;
          height: var(--keyboard-height);
          background: #8f96a3;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./browser.tsx"></script>
  </body>
</html>
