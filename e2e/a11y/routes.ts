import { readdirSync } from 'node:fs'

/** Every route of the app, such as `/medicines/[id]/edit`. */
export const routes = readdirSync(new URL('../../mobile/app', import.meta.url), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')

export function routeOf(url: string) {
  const { pathname } = new URL(url)
  if (routes.includes(pathname)) return pathname
  const fits = (route: string) =>
    route.includes('[') && new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname)
  return routes.find(fits) ?? '/+not-found'
}
