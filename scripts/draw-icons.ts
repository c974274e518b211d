import { chromium } from '@playwright/test'
import { findChromium } from '../e2e/support/chromium'
import { markShapes } from '../mobile/components/brand/mark-shapes'

type Icon = { name: string; size: number; fill: number; ground?: string; ink?: string }

const icons: Icon[] = [
  { name: 'icon', size: 1024, fill: 0.72, ground: '#f6f0e4' },
  // Android crops an adaptive icon to the middle two thirds.
  { name: 'adaptive-icon', size: 1024, fill: 0.52 },
  { name: 'splash', size: 1024, fill: 0.64 },
  { name: 'favicon', size: 96, fill: 1 },
  { name: 'notification-icon', size: 96, fill: 0.9, ink: '#ffffff' },
]

const browser = await chromium.launch({ executablePath: findChromium() })
for (const { name, size, fill, ground, ink } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  const paths = markShapes.map((shape) => `<path d="${shape.d}" fill="${ink ?? shape.fill}"/>`)
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground ?? 'none'}">
      <svg viewBox="0 0 100 100" width="${size * fill}">${paths.join('')}</svg>
    </body>`
  )
  await page.screenshot({ path: `mobile/assets/images/${name}.png`, omitBackground: !ground })
}
await browser.close()
