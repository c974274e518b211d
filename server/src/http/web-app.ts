import { Router } from 'express'
import staticCompressed from 'express-static-gzip'
import { contentSecurityPolicy } from 'helmet'
import { extname, resolve } from 'node:path'

/** Serves the exported web app. Any page's address gets the app, which routes by itself. */
export function webAppRoutes(folder: string): Router {
  const root = resolve(folder)
  return Router()
    .use(
      contentSecurityPolicy({ useDefaults: false, directives: APP_POLICY }),
      // The build puts a .br and a .gz beside each file that shrinks.
      staticCompressed(root, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: {
          // Expo keeps an asset's source path, which can pass through a folder that starts with a dot.
          dotfiles: 'allow',
          redirect: false,
          setHeaders: (response, file) => response.setHeader('Cache-Control', cacheRule(file)),
        },
      })
    )
    .get('/{*page}', (request, response, next) => {
      if (extname(request.path) || request.accepts('html', 'json') !== 'html') return next()
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root })
    })
}

// With no other origin allowed, audio and camera frames have nowhere to go.
const APP_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  connectSrc: ["'self'", 'blob:', 'data:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
}

// The engines' names carry no hash. The browser keeps them too, and only asks whether they changed.
function cacheRule(file: string): string {
  return /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/.test(file)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache'
}
