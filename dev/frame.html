<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Checkleaf preview</title>
    <link rel="icon" href="/logo.svg" />
    <base target="phone" />
    <style>
      @font-face {
        font-family: Figtree;
        src: url('/fonts/Figtree-Medium.ttf');
      }
      body {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 16px 48px;
        min-height: 100vh;
        margin: 0;
        background: #d9d7cd;
        color: #16231e;
        font:
          16px Figtree,
          sans-serif;
      }
      iframe {
        width: 390px;
        max-width: 100vw;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 40px;
        box-shadow: 0 12px 40px #0b171240;
      }
      nav {
        display: grid;
        gap: 12px;
      }
      a {
        color: #15614e;
      }
    </style>
  </head>
  <body>
    <iframe name="phone" title="Checkleaf" src="/" allow="clipboard-write"></iframe>
    <nav>
      <h1>Checkleaf preview</h1>
      <a href="/">Sample data</a>
      <a href="/?device=fresh&seed=none">Fresh install</a>
      <a href="/?device=large&seed=large&rowCount=10000">10,000 rows</a>
      <a href="/?device=extreme&seed=extreme">Long names and large amounts</a>
      <a href="/?device=second&seed=none" target="_blank">A second phone, in a new tab</a>
      <p>Escape acts as Android’s Back button for sheets and editors.</p>
    </nav>
  </body>
</html>
