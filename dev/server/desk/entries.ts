import { html, type Html } from '../../../server/src/http/html'

export type Entry = { at: Date; heading: string; body: Html | string }

/** The latest of the entries, newest first. */
export function entryList(entries: Entry[], whenEmpty: string): Html {
  if (entries.length === 0) return html`<p>${whenEmpty}</p>`
  const items = entries
    .slice(-50)
    .toReversed()
    .map(
      ({ at, heading, body }) =>
        html`<li>
          <strong>${heading}</strong> <time>${at.toLocaleTimeString()}</time>
          <div>${body}</div>
        </li>`
    )
  return html`<ul>
    ${items}
  </ul>`
}
