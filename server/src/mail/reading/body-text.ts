import { compile, type DomNode, type FormatCallback } from 'html-to-text'
import type { Attachment, ParsedMail } from 'mailparser'

/** The message as plain lines, with quotations marked by ">". */
export function bodyText(mail: ParsedMail, hasAlternatives: boolean): string {
  const loose = mail.attachments.filter(isLooseText).map(({ content }) => content.toString())
  const written = (mail.text?.trim() ? mail.text : loose.join('\n\n')).slice(0, LONGEST_PART)
  const plain = MARKUP.test(written) ? fromHtml(written) : written
  if (!mail.html) return plain
  const shown = fromHtml(mail.html)
  const [plainWords, shownWords] = [countWords(plain), countWords(shown)]
  if (shownWords === 0) return plain
  // Without alternatives, only the HTML that mailparser assembles holds every part.
  if (!hasAlternatives || plainWords === 0) return shown
  const isStub = (plainWords < 60 && STUB.test(plain)) || shownWords > 2 * plainWords + 30
  return isStub || STYLE_RULE.test(plain) ? shown : plain
}

/** Text in a rare format, which mailparser takes for a file. */
export function isLooseText({ contentType, filename, contentDisposition }: Attachment): boolean {
  const isText = /^text\/(?:enriched|richtext|markdown|plain.+|html.+)/.test(contentType)
  return isText && !filename && contentDisposition !== 'attachment'
}

const MARKUP = /^\s*<(?:!doctype|html|head|body|div|table|p)\b/i
const STYLE_RULE = /\{\s*[a-z-]{3,30}\s*:[^{}]{1,300};\s*\}/
const STUB =
  /\b(?:support|display|view|read|enable|capable)\b.{0,60}\b(?:html|browser)\b|\bhtml\b.{0,30}\b(?:viewer|client|reader|compatible|capable|only)\b/is
const HIDDEN = /display\s*:\s*none|visibility\s*:\s*hidden|(?:^|[;\s])opacity\s*:\s*0(?![.\d])/i
const BLOCKS = ['div', 'table', 'tr', 'li', 'dt', 'dd', 'center', 'address', 'caption']
const PARAGRAPHS = ['p', 'ul', 'ol', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6']

const MOST_TAGS = 10_000
const LONGEST_PART = 500_000

// Anyone can send mail, and parsing takes the square of its depth from a process that sends alerts.
function fromHtml(html: string): string {
  const start = html.replace(/;base64,[\w+/=\r\n]+/g, '').slice(0, LONGEST_PART)
  return convert(start.split('<', MOST_TAGS).join('<'))
}

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 300, ellipsis: '' },
  formatters: {
    words: visible((element, walk, builder) => walk(element.children, builder)),
    cell: visible((element, walk, builder) => {
      walk(element.children, builder)
      builder.addInline(' ')
    }),
    line: block(1),
    passage: block(2),
    quotation: visible((element, walk, builder) => {
      builder.openBlock({ leadingLineBreaks: 1 })
      walk(element.children, builder)
      builder.closeBlock({
        trailingLineBreaks: 2,
        blockTransform: beginsQuote(element)
          ? (text) => text.trim().replace(/^/gm, '> ')
          : undefined,
      })
    }),
  },
  selectors: [
    ...formatted('skip', ['img', 'title', 'style', 'script', 'svg', 'xml', 'select']),
    ...formatted('words', ['a', 'span', 'font']),
    ...formatted('cell', ['td', 'th']),
    ...formatted('line', BLOCKS),
    ...formatted('passage', PARAGRAPHS),
    ...formatted('quotation', ['blockquote']),
  ],
})

function formatted(format: string, tags: string[]): { selector: string; format: string }[] {
  return tags.map((selector) => ({ selector, format }))
}

function block(breaks: number): FormatCallback {
  return visible((element, walk, builder) => {
    builder.openBlock({ leadingLineBreaks: breaks })
    walk(element.children, builder)
    builder.closeBlock({ trailingLineBreaks: breaks })
  })
}

function visible(format: FormatCallback): FormatCallback {
  return (element, ...rest) => {
    if (!HIDDEN.test(styleOf(element))) format(element, ...rest)
  }
}

function beginsQuote(element: DomNode): boolean {
  for (let outer = element.parent; outer; outer = outer.parent) if (isQuote(outer)) return false
  return isQuote(element)
}

// Gmail's indent button makes a blockquote without a border.
function isQuote(element: DomNode): boolean {
  return (
    element.name === 'blockquote' && !/^(?!.*border-left).*border:\s*none/is.test(styleOf(element))
  )
}

function styleOf(element: DomNode): string {
  return element.attribs?.style ?? ''
}

function countWords(text: string): number {
  return text.replace(/https?:\S+/g, '').match(/[\p{L}\p{N}]+/gu)?.length ?? 0
}
