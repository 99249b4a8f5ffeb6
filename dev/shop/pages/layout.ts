import { html } from 'hono/html';

/** Made by the `html` tag, which escapes every value put into it. */
export type Markup = ReturnType<typeof html>;

export const layout = (title: string, content: Markup | Markup[]): Markup =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Stand-in shop</title>
        <link rel="icon" href="/pictures/shopping-cart.svg" />
        <style>
          body {
            margin: 0;
            font:
              16px/1.45 system-ui,
              sans-serif;
            color: #26221d;
            background: #f6f3ee;
            overflow-wrap: anywhere;
          }
          nav {
            display: flex;
            justify-content: center;
            background: #3d3428;
          }
          nav a {
            padding: 14px 12px;
            color: white;
            text-decoration: none;
          }
          main {
            max-width: 480px;
            margin: auto;
            padding: 0 16px 32px;
          }
          section {
            margin: 12px 0;
            padding: 4px 16px;
            border-radius: 8px;
            background: white;
          }
          h1 {
            font-size: 24px;
          }
          h2 {
            margin: 12px 0 0;
            font-size: 17px;
          }
          small {
            display: block;
            color: #675e52;
          }
          pre {
            font: inherit;
            white-space: pre-wrap;
          }
          table {
            width: 100%;
            margin: 8px 0;
            border-collapse: collapse;
          }
          td,
          th {
            padding: 8px 4px;
            border-top: 1px solid #e8e2d8;
            text-align: left;
          }
          button {
            width: 100%;
            min-height: 44px;
            margin-bottom: 12px;
            border: 0;
            border-radius: 6px;
            font: inherit;
            color: white;
            background: #3d3428;
          }
          svg {
            display: block;
            width: 220px;
            margin: 32px auto;
          }
          .number {
            text-align: right;
            white-space: nowrap;
          }
        </style>
      </head>
      <body>
        <nav>
          <a href="/">Shop</a>
          <a href="/inbox">Inbox</a>
          <a href="/basket">Basket</a>
          <a href="/barcodes">Barcodes</a>
        </nav>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;

export const card = (title: string, detail: string, content: Markup): Markup =>
  html`<section>
    <h2>${title}</h2>
    <small>${detail}</small>
    ${content}
  </section>`;
