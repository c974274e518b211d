import { BackendError, type BackendRequest } from '@/lib/ports/transport'
import { errorResponse } from '@clementine/contract/errors'
import axios from 'axios'
import { ZodError } from 'zod'

export async function exchangeJson<T>(
  url: string,
  request: BackendRequest<T>,
  token?: string
): Promise<T> {
  const deadline = startDeadline(request)
  try {
    const { status, data } = await axios.request<unknown>({
      url,
      method: request.method,
      data: request.body,
      headers: bearer(token),
      signal: deadline.signal,
      validateStatus: null,
    })
    if (status >= 300) throw refusal(status, data)
    return request.response.parse(data === '' ? undefined : data)
  } catch (error) {
    throw deadline.explain(error)
  } finally {
    deadline.end()
  }
}

// fetch, because axios has no response stream on a phone.
export async function exchangeLines<T>(
  url: string,
  request: BackendRequest<T>,
  token?: string
): Promise<AsyncIterable<T>> {
  const deadline = startDeadline(request)

  async function* read(body: ReadableStream<Uint8Array>): AsyncIterable<T> {
    const reader = body.getReader()
    const decoder = new TextDecoder()
    let rest = ''
    try {
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        const lines = (rest + decoder.decode(chunk.value, { stream: true })).split('\n')
        rest = lines.pop() ?? ''
        for (const line of lines.filter(Boolean)) yield request.response.parse(JSON.parse(line))
      }
    } catch (error) {
      throw deadline.explain(error)
    } finally {
      deadline.end()
    }
  }

  try {
    const response = await fetch(url, {
      method: request.method,
      body: JSON.stringify(request.body),
      headers: { ...bearer(token), 'Content-Type': 'application/json' },
      signal: deadline.signal,
    })
    if (response.ok && response.body) return read(response.body)
    throw refusal(response.status, await response.json().catch(() => null))
  } catch (error) {
    const explained = deadline.explain(error)
    deadline.end()
    throw explained
  }
}

const USUAL_TIMEOUT_MS = 10_000

type Deadline = { signal: AbortSignal; explain(error: unknown): BackendError; end(): void }

function startDeadline({
  signal,
  timeoutMs = USUAL_TIMEOUT_MS,
}: BackendRequest<unknown>): Deadline {
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  const timer = setTimeout(abort, timeoutMs)
  signal?.addEventListener('abort', abort)
  if (signal?.aborted) abort()
  return {
    signal: controller.signal,
    explain(error) {
      if (error instanceof BackendError) return error
      if (error instanceof ZodError || error instanceof SyntaxError)
        return new BackendError('malformed')
      if (signal?.aborted) return new BackendError('aborted')
      return new BackendError(controller.signal.aborted ? 'timeout' : 'offline')
    },
    end() {
      clearTimeout(timer)
      signal?.removeEventListener('abort', abort)
      abort()
    },
  }
}

function bearer(token?: string): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {}
}

function refusal(status: number, body: unknown): BackendError {
  const { data } = errorResponse.safeParse(body)
  return new BackendError('refused', status, data?.code, data?.message)
}
