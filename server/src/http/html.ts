import escapeHtml from 'escape-html'

export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[]

/** A template whose values stay text, unless they are `html` themselves. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({ raw: strings }, ...parts.map(render)))
}

/** A whole page in the app's colours. It needs no script or download, so it opens on any phone. */
export function page(title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <style>
          ${new Html(STYLE)}
        </style>
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`.markup
}

const STYLE = `
:root { color-scheme: light dark;
    --paper: hsl(40 52% 93%); --card: hsl(43 78% 98%); --ink: hsl(24 26% 11%);
    --line: hsl(36 26% 76%); --accent: hsl(19 78% 26%); --on-accent: hsl(43 78% 98%) }
@media (prefers-color-scheme: dark) {
  :root { --paper: hsl(24 20% 9%); --card: hsl(25 18% 13%); --ink: hsl(39 58% 93%);
    --line: hsl(27 14% 30%); --accent: hsl(23 86% 74%); --on-accent: hsl(24 20% 9%) }
}
body { margin: 0; background: var(--paper); color: var(--ink); font: 1.25rem/1.45 system-ui, sans-serif }
main { max-width: 38rem; margin: auto; padding: 2rem 1.25rem; overflow-wrap: anywhere }
h1, h2 { font-family: Georgia, serif; font-weight: 600; line-height: 1.2; margin: 0 0 1rem }
h1 { font-size: 2rem }
h2 { font-size: 1.5rem }
a { color: var(--accent) }
section { background: var(--card); border: 1px solid var(--line); border-radius: 8px; padding: 1.25rem; margin: 1.25rem 0 }
section > p:first-child { margin-top: 0 }
section > p:last-child { margin-bottom: 0 }
button { width: 100%; min-height: 4rem; padding: 0.5rem 1rem; border: 0; border-radius: 8px; cursor: pointer;
  background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 600 }
button:active { opacity: 0.8 }
:focus-visible { outline: 3px solid var(--ink); outline-offset: 2px }`

function render(part: Part): string {
  if (part instanceof Html) return part.markup
  if (Array.isArray(part)) return part.map(render).join('')
  return part || part === 0 ? escapeHtml(String(part)) : ''
}
