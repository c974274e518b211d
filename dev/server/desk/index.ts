import express, { type Express } from 'express'
import { isLoopback } from '../../../server/src/adapters/loopback'
import { html, page, type Html } from '../../../server/src/http/html'
import type { StandIns } from '../stand-ins'
import type { DeskCard } from '../stand-ins/types'

/** A page of what the stand-ins were sent, with their switches. */
export function createDesk(standIns: StandIns, appUrl: string): Express {
  const cards = (): DeskCard[] =>
    Object.values(standIns).flatMap((standIn) => standIn.desk?.() ?? [])
  const drawCards = (): Html => html`${cards().map(drawCard)}`

  return express()
    .use((request, response, next) => {
      // It shows sign-in codes, so another site open in the same browser must not reach it.
      const own = `http://${request.host}`
      if (isLoopback(request.hostname) && (request.get('Origin') ?? own) === own) next()
      else response.sendStatus(403)
    })
    .get('/', (_request, response) => response.send(drawDesk(appUrl, drawCards())))
    .get('/cards', (_request, response) => response.send(drawCards().markup))
    .post('/', express.urlencoded(), (request, response) => {
      const card = cards().find(({ title }) => title === request.body?.card)
      const chosen = card?.switches?.find(({ label }) => label === request.body.label)
      chosen?.set(!chosen.on)
      response.redirect(303, '/')
    })
}

function drawDesk(appUrl: string, cards: Html): string {
  return page(
    'Clementine dev desk',
    html`<style>
        main {
          max-width: 76rem;
          font-size: 1rem;
        }
        #cards {
          display: grid;
          grid-template-columns: repeat(auto-fit, minmax(min(26rem, 100%), 1fr));
          gap: 1.25rem;
          align-items: start;
        }
        section {
          margin: 0;
        }
        form {
          display: flex;
          flex-wrap: wrap;
          gap: 0.5rem;
        }
        button {
          width: auto;
          min-height: 2.75rem;
          border: 1px solid var(--accent);
        }
        button[aria-pressed='false'] {
          background: none;
          color: var(--accent);
        }
        ul {
          list-style: none;
          padding: 0;
          margin-bottom: 0;
        }
        li {
          border-top: 1px solid var(--line);
          padding: 0.75rem 0;
        }
        time {
          float: right;
        }
        code {
          font-size: 1.5rem;
          letter-spacing: 0.1em;
        }
      </style>
      <h1>Clementine dev desk</h1>
      <p>
        What the server would have sent. Open <a href="${appUrl}">the app</a> or
        <a href="${appUrl}/caregiver">the caregiver view</a>.
      </p>
      <div id="cards">${cards}</div>
      <script>
        let shown
        setInterval(async () => {
          const latest = await (await fetch('/cards')).text()
          if (latest !== shown) document.getElementById('cards').innerHTML = shown = latest
        }, 1000)
      </script>`
  )
}

function drawCard({ title, body, switches = [] }: DeskCard): Html {
  return html`<section aria-label="${title}">
    <h2>${title}</h2>
    <form method="post">
      <input type="hidden" name="card" value="${title}" />
      ${switches.map(({ label, on }) => html`<button name="label" value="${label}" aria-pressed="${String(on)}">${label}: ${on ? 'on' : 'off'}</button>`)}
    </form>
    ${body}
  </section>`
}
