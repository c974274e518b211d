/** Lines that a mail program wrote to introduce another message. */
export type Marker = {
  kind: 'forward' | 'quote'
  /** The index of the first line after it. */
  end: number
  author: string
  subject: string
}

/** `inQuote` is for lines whose ">" marks have been taken off. */
export function markerAt(lines: string[], at: number, inQuote: boolean = false): Marker | null {
  const line = lines[at].trim()
  if (!line || line.length > LONGEST_LINE) return null
  const kind = bannerKind(line)
  if (!kind) return headerBlockAt(lines, at) ?? attributionAt(lines, at, inQuote)
  const headers = headerBlockAt(lines, nextFilled(lines, at + 1), 1)
  return { end: at + 1, author: '', subject: '', ...headers, kind }
}

export function nextFilled(lines: string[], from: number): number {
  let at = from
  while (at < lines.length && !lines[at].trim()) at++
  return at
}

/** A subject without its "Re:" and "Fwd:", and what the first of them says it is. */
export function readSubject(subject: string): { kind: 'reply' | 'forward' | 'new'; topic: string } {
  let kind: 'reply' | 'forward' | undefined
  let topic = subject
    .slice(0, LONGEST_LINE)
    .trim()
    .replace(/^\[(fwd?:.*)\]$/i, '$1')
  for (let found = PREFIX.exec(topic); found; found = PREFIX.exec(topic)) {
    kind ??= found[1] ? 'reply' : 'forward'
    topic = topic.slice(found[0].length)
  }
  return { kind: kind ?? (/\(fwd\)$/i.test(topic) ? 'forward' : 'new'), topic }
}

const LONGEST_LINE = 600

const PREFIX =
  /^(?:\[[^\]]{1,40}\]\s*)?(?:(re|aw|sv|antw|odp|res|rif|r|ynt|vá|ответ|отв|回复|回覆|答复|返信|회신)|fwd?|wg|tr|rv|enc|i|vb|vl|pd|doorst|пересл|转发|轉寄|転送|전달)\s?(?:[[(]\d+[\])])?\s?[:：]\s*/i

const FORWARDED =
  /^(?:(?:begin )?forwarded (?:message|e-?mail)(?: from .*)?|forwarded by .*|(?:anfang der )?weitergeleiteten? (?:nachricht|e-mail)|(?:début du )?message (?:transféré|réexpédié)|(?:inicio del )?mensaje reenviado|(?:inizio )?messaggio inoltrato|(?:início da )?mensagem (?:re)?encaminhada|(?:begin )?doorgestuurd bericht|vidarebefordrat (?:meddelande|mejl)|videresendt (?:melding|meddelelse|besked)|(?:wiadomość przekazana|przekazana wiadomość)(?: dalej)?|välitetty viesti|пересылаемое сообщение|пересланное сообщение|начало переадресованного сообщения|转发的?邮件|転送されたメッセージ|転送メッセージ|전달된 메시지)$/i

const ORIGINAL =
  /^(?:original (?:message|e-?mail)(?: follows| headers)?|reply message|(?:this is|below this line is) a copy of (?:the|your) message.*|(?:returned|unsent|undelivered) message(?: follows)?|ursprüngliche (?:nachricht|mitteilung)|original-?nachricht|message d['’]origine|(?:message|e?-?mail) original|mensaje original|messaggio originale|mensagem original|oorspronkelijk bericht|origineel bericht|ursprungligt meddelande|originalmeddelande|opp?rinn?d?elig (?:melding|meddelelse)|oryginalna wiadomość|wiadomość oryginalna|původní (?:zpráva|e-mail)|alkuperäinen viesti|исходное сообщение|原始邮件|原始郵件|邮件原件|元のメッセージ|원본 메시지|.{0,30}reply above this line)$/i

function bannerKind(line: string): Marker['kind'] | null {
  const words = line.replace(/^[-_=*#\s]+|[-_=*#:：.\s]+$/g, '')
  if (FORWARDED.test(words)) return 'forward'
  return words !== line && ORIGINAL.test(words) ? 'quote' : null
}

const FIELD = /^\s*\*?([\p{L}][\p{L}\d -]{0,40}?)\s*\*?[:：]\*?\s*(.*)$/u
const FIELDS = {
  from: /^(?:from|von|de|da|van|från|fra|od|lähettäjä|kimden|feladó|от|от кого|від|发件人|寄件者|差出人|보낸 ?사람)$/i,
  subject:
    /^(?:subject|betreff|objet|sujet|asunto|oggetto|assunto|onderwerp|ämne|emne|temat|aihe|konu|tárgy|předmět|тема|主题|主旨|件名|제목)$/i,
  date: /^(?:date|sent|gesendet|datum|envoyé(?: le)?|enviad[oa]s?(?: el| em)?|fecha|data|inviato|verzonden|skickat|sendt|dato|wysłano|lähetetty|отправлено|дата|发送时间|时间|日期|送信日時|日時|보낸 ?날짜|날짜)$/i,
  to: /^(?:to|b?cc|reply[- ]to|an|kopie|antwort an|à|a|pour|répondre à|copie à|para|aan|till?|kopia|do|dw|komu|vastaanottaja|кому|копия|收件人|收件者|抄送|宛先|받는 ?사람|참조|importance|attachments|sender|sent by|organization|priority)$/i,
  machine:
    /^(?:received(?:-spf)?|return-path|delivered-to|message-id|in-reply-to|references|mime-version|user-agent|authentication-results|(?:content|x|list|dkim|domainkey|arc|thread|resent|auto)-[\w-]+|(?:reporting|remote)-mta|(?:final|original)-recipient|diagnostic-code|arrival-date)$/i,
}
type FieldName = keyof typeof FIELDS

function fieldOf(line: string | undefined): { name: FieldName; value: string } | null {
  const [, label, value] = FIELD.exec(line?.slice(0, LONGEST_LINE) ?? '') ?? []
  const name = label && (Object.keys(FIELDS) as FieldName[]).find((key) => FIELDS[key].test(label))
  return name ? { name, value } : null
}

function headerBlockAt(lines: string[], start: number, fewest: number = 2): Marker | null {
  if (!fieldOf(lines[start])) return null
  const found: Partial<Record<FieldName, string>> = {}
  let count = 0
  let end = start
  for (let at = start; at < Math.min(lines.length, start + 200); at++) {
    const field = fieldOf(lines[at])
    if (field?.name === 'from' && 'from' in found) break
    if (field) {
      found[field.name] ??= field.value
      count++
    } else if (!lines[at].trim()) {
      // Some programs leave a line between fields. A repeated field begins another block.
      const next = fieldOf(lines[nextFilled(lines, at)])
      if (next && !(next.name in found)) continue
      break
    } else if (!continuesField(lines, at, 'machine' in found)) break
    end = at + 1
  }
  // A ticket's "From: Leeds, To: York, Date: Friday" has neither a subject nor an address.
  const hasAddress = /@/.test(`${found.from}${found.to}`)
  const isMail = 'from' in found && ('subject' in found || hasAddress)
  const isRaw = 'machine' in found && lines.slice(start, end).some((line) => /^\w+-\S+:/.test(line))
  if (
    count < fewest ||
    !(isMail || isRaw || (fewest === 1 && ('from' in found || 'subject' in found)))
  )
    return null
  return { kind: 'quote', end, author: nameIn(found.from ?? ''), subject: found.subject ?? '' }
}

function continuesField(lines: string[], at: number, isRaw: boolean): boolean {
  if (isRaw && /^(?:[ \t]|[\w-]+:)/.test(lines[at])) return true
  if (/[,;<]\s*$/.test(lines[at - 1]) && lines[at].includes('@')) return true
  for (const line of lines.slice(at + 1, at + 5)) {
    if (!line.trim()) return false
    if (fieldOf(line)) return true
  }
  return false
}

const WROTE =
  /(?<!\p{L})(?:wrote|writes|a écrit|schrieb|escribió|ha scritto|escreveu|schreef|geschreven|skrev|napisał(?:\(a\)|a)?|pisze|napsal(?:\(a\)|a)?|kirjoitti|yazdı|írta|a scris|menulis|đã viết|έγραψε|написал(?:\(а\)|а)?|пишет|пише|כתב|كتب)(?!\p{L})|写道|寫道|書きました|작성/iu
const OPENING = /^(?:On|Le|Am|El|Il|Em|Op|Den|På|W dniu|Dne|Vào|At|In a message dated|在|\d)/
const MOMENT = /\d{1,2}[:.]\d{2}|\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}/
const ADDRESS = /[^\s<>"[(:]{1,64}@[\w.-]+/

const DATED = /\d{4}|\d[/.]\d+[/.]\d/
const NEW_OPENING = /^(?:On|Le|Am|El|Il|Em|Op|Den) |^\d{1,4}[./年-]\d{1,2}[./月-]/
const LONGEST_NAME = 8

// "On Monday, Ana <ana@example.com> wrote:", which may be wrapped over three lines.
function attributionAt(lines: string[], start: number, inQuote: boolean): Marker | null {
  for (let end = start + 1; end <= start + 3 && lines[end - 1]?.trim(); end++) {
    const text = lines.slice(start, end).join(' ').trim()
    if (text.length > LONGEST_LINE) break
    if (isAttribution(text, inQuote || /^\s*>/.test(lines[nextFilled(lines, end)] ?? ''))) {
      const author = authorOf(text)
      if (author.split(' ').length > LONGEST_NAME) break
      const isVerbWrapped = /^\s*(?:wrote|a écrit ?|schrieb|escribió|написал):\s*$/.test(
        lines[end] ?? ''
      )
      return { kind: 'quote', end: isVerbWrapped ? end + 1 : end, author, subject: '' }
    }
    const isSentence = /\p{Ll}{5}[.!?](?: \p{Lu}|$)|[!?]$/u.test(text)
    if (
      isSentence ||
      !OPENING.test(text) ||
      !DATED.test(text) ||
      NEW_OPENING.test(lines[end] ?? '')
    )
      break
  }
  return null
}

function isAttribution(line: string, beforeQuote: boolean): boolean {
  const text = line.startsWith('--') ? line.replace(/^-+ */, '').replace(/(?<!-)--+$/, ':') : line
  if (!/[:：>]$/.test(text)) return false
  const isStamped = MOMENT.test(text) && DATED.test(text)
  const endsInAddress = /@[\w.-]+>\)?\s*[:：]?$/.test(text)
  if (text.endsWith('>')) return beforeQuote && isStamped && endsInAddress
  if (!WROTE.test(text)) return endsInAddress && (isStamped || beforeQuote)
  const isSigned = /<[^<>]*@[^<>]*>/.test(text) || line.startsWith('--')
  if (isSigned || (isStamped && OPENING.test(text) && /\d:\d\d|@/.test(text))) return true
  // "Here is what the doctor wrote:" is the sender's own sentence.
  const isName = /^(?:\p{Lu}\S* )*\S+$/u.test(authorOf(text))
  return beforeQuote && (isName || DATED.test(text) || ADDRESS.test(text))
}

function authorOf(attribution: string): string {
  const nameFirst = /^(\D+) (?:schrieb am|wrote on|skrev den|schreef op) /.exec(attribution)?.[1]
  if (nameFirst) return nameIn(nameFirst)
  const afterMoment = attribution
    .replace(/<\s*[^<>]*>/g, (address) => (/^\W*</.test(attribution) ? address : ''))
    .replace(
      /^.*(?:\d[:.]\d\d|\b\d{4}|\d[/-]\d\d?)\b(?:\s*[ap]\.?m\b\.?)?(?: [A-Z]{2,3}T\b)?/is,
      ''
    )
  const name = afterMoment
    .replace(WROTE, '')
    .replace(
      /Quoting|пользователь|użytkownik|het volgende|heeft|Uhr|님이| от |，|^[\w ]+ Time,/g,
      ''
    )
  return nameIn(name) || (ADDRESS.exec(attribution)?.[0] ?? '')
}

function nameIn(text: string): string {
  const name = text
    .replace(/[<[(][^<>[\]()]*@[^<>[\]()]*[>\])]?/g, '')
    .replace(/["*<>]/g, '')
    .replace(/^[\s,:'-]+|[\s,:：'-]+$/g, '')
  return name || (ADDRESS.exec(text)?.[0] ?? '')
}
