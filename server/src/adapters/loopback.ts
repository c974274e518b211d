/** Traffic to these hosts never leaves the machine, so it may go without TLS. */
export function isLoopback(hostname: string): boolean {
  return ['localhost', '127.0.0.1', '::1', '[::1]'].includes(hostname.toLowerCase())
}
