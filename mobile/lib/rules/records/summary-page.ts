import type { TrendPoint } from '@clementine/contract/trends'
import { describeTrend, measures, plotTrend, type Measure, type Period } from '../trends'

export type Summary = {
  person: string
  covers: string
  period: Period
  points: TrendPoint[]
  medicines: { name: string; dose: string; schedule: string; taken: string }[]
  falls: string[]
}

export const SUMMARY_CAVEAT =
  'Doses and scores are as the person reported them. A dose that was not confirmed may still have been taken. Falls are only seen while Fall watch is open.'

/** One page of A4 or Letter, with nothing to fetch. */
export function summaryPage(summary: Summary): string {
  const { person, covers, medicines, falls } = summary
  const rows = medicines.map(
    ({ name, dose, schedule, taken }) =>
      `<tr>${tag('th', name)}${[dose, schedule, taken].map((cell) => tag('td', cell)).join('')}</tr>`
  )
  const more = falls.length > MOST_FALLS ? [`and ${falls.length - MOST_FALLS} earlier`] : []
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Summary for the doctor</title>
<style>${STYLE}</style>
<main>
${tag('h1', person)}
${tag('p', `${covers}, from Clementine`)}
<h2>Medicines</h2>
${rows.length > 0 ? `<table><thead><tr><th>Medicine<th>Dose<th>Schedule<th>Confirmed taken</thead>${rows.join('')}</table>` : '<p>None recorded.</p>'}
<div class="charts">${chart(summary, 'pain')}${chart(summary, 'mood')}</div>
<h2>Possible falls</h2>
${falls.length > 0 ? `<ul>${[...falls.slice(0, MOST_FALLS), ...more].map((fall) => tag('li', fall)).join('')}</ul>` : '<p>None seen.</p>'}
</main>
${tag('footer', SUMMARY_CAVEAT)}
</html>`
}

const MOST_FALLS = 7

const STYLE = `
@page { margin: 13mm }
body { font: 10pt/1.3 system-ui, sans-serif; color: #231b15; max-width: 184mm; margin: auto }
h1, h2 { font-family: Georgia, serif; margin: 0 }
h2 { font-size: 13pt; margin-top: 10pt }
p, ul { margin: 2pt 0 }
ul { columns: 2; padding-left: 12pt }
table { width: 100%; border-collapse: collapse }
th, td { text-align: left; vertical-align: top; padding: 1.5pt 8pt 1.5pt 0; border-bottom: 1px solid #d2c5b2 }
.charts { display: flex; gap: 16pt }
.charts > * { flex: 1 }
footer { margin-top: 10pt; font-size: 9pt }`

function chart({ points, period }: Summary, measure: Measure): string {
  const { rules, dots, line, left } = plotTrend(points, measure, period, 340, 100)
  const { title, ticks } = measures[measure]
  return `<section>
<h2>${title} (${ticks[0]} to ${ticks[2]})</h2>
<svg viewBox="0 0 340 112" font-size="11">
${rules.map(({ y, label }) => `<path d="M${left} ${y}H340" stroke="#d2c5b2"/><text x="${left - 6}" y="${y + 4}" text-anchor="end">${label}</text>`).join('')}
<path d="${line}" fill="none" stroke="#762f0f" stroke-width="1.5"/>
${dots.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="2.5" fill="#762f0f"/>`).join('')}
<text x="${left}" y="108">${period.days - 1} days before</text><text x="340" y="108" text-anchor="end">Last day</text>
</svg>
${tag('p', describeTrend(points, measure, period))}
</section>`
}

function tag(name: string, text: string): string {
  return `<${name}>${text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</${name}>`
}
