// Shows a caregiver's pushes. It has no fetch handler, so it never stands between app and server.

self.addEventListener('push', (event) => {
  const { kind, text } = event.data.json()
  event.waitUntil(
    self.registration.showNotification('Clementine', {
      body: text,
      icon: '/favicon.ico',
      requireInteraction: kind === 'fall' || kind === 'help',
    })
  )
})

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(showAlerts())
})

async function showAlerts() {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true })
  const open = windows.find(({ url }) => new URL(url).pathname === '/caregiver')
  await (open ? open.focus() : self.clients.openWindow('/caregiver'))
}
