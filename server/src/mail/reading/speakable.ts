import { decodeHTMLStrict } from 'entities'

/** Written text as a person would read it out, in paragraphs of whole sentences. */
export function speakableParagraphs(text: string): string[] {
  return withoutMarkup(text.replace(ARMOUR, '\n').replace(SIGNED_HEADING, ''))
    .split('\n')
    .map((line) => (NOT_READ.some((pattern) => pattern.test(line.trim())) ? '' : line))
    .map((line) => (WORDS.test(line) ? line : ''))
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) =>
      joinLines(paragraph).replace(/^(?=a link|some links)./, (first) => first.toUpperCase())
    )
    .filter((paragraph, at, all) => paragraph && paragraph !== all[at - 1])
}

/** A name, subject or title. */
export function speakableLine(text: string): string {
  const line = withoutSymbols(withoutMarkup(text.slice(0, 1000)))
  return WORDS.test(line) ? line : ''
}

export function asSentence(text: string): string {
  return /[.!?…:。！？]["'”’)]*$/.test(text) ? text : `${text.replace(/[,;]$/, '')}.`
}

const WORDS = /[\p{L}\p{N}]/u
const ARMOUR =
  /^-----BEGIN (?!PGP SIGNED)[A-Z ]+-----$[^]*?(?:^-----END [A-Z ]+-----$|$(?![^]))|^begin \d{3} .+\n(?:[ -`]*\n)+?end$/gm
const SIGNED_HEADING = /^-----BEGIN PGP SIGNED MESSAGE-----\n(?:Hash:.*\n)?/gm

const NOT_READ = [
  /^sent (?:from|with|via|using) (?:my |the |an? )?(?:[\w&®-]+ ){0,4}(?:i(?:phone|pad|pod|os)|android|blackberry®?|galaxy|smartphone|phone|tablet|device|outlook|sparrow|g?mail|windows(?: \d+)?|mobile|app|secure email)\.?$/i,
  /^(?:get|download) outlook for \w+$/i,
  /^(?:envoyé de mon|von meinem|enviado (?:desde mi|do meu)|inviato da|verstuurd vanaf mijn|skickat från min|отправлено с) i(?:phone|pad)(?: gesendet)?$/i,
  /^this is a (?:multi-?part message in mime format|mime-encapsulated message)\.?$/i,
  /^(?:content-(?:type|transfer-encoding|disposition|id)|mime-version|message-id|return-path|x-\w+-[\w-]+):/i,
  /^(?:charset|boundary|(?:file)?name)=\S+$/i,
  /^--(?=.*[\d=_])\S{10,80}$/,
  /^-* ?end (?:of )?forwarded message ?-*$/i,
]

const LINK =
  /\b(?:(?:https?|s?ftp|file|webcal):\/\/|www\.|(?<![@.-])(?:[a-z\d-]{1,63}\.){1,5}(?:com|org|net|gov|edu|info|app|io|co|uk|ly|gl|me|us|be|de|fr|ca|au|nz|ie|eu|nl|es|ru|jp)\/(?=\w))(?:[^\s<>"()[\]\u3000-\u9fff]|\(\w{1,60}\))*(?:[\w/=#%&\u00c0-\u1fff-]|\(\w{1,60}\))/gi
const WRAPPED_LINK = /(https?:\/\/\S{50,2000})((?:\n(?=\S*[/=&%_])[!-~]+(?=[ \t]*$))+)/gm
const TAG =
  /<\/?(?:html|head|body|div|span|p|br|hr|a|b|i|u|em|strong|font|img|table|tbody|t[dhr]|[ou]l|li|h\d|center|meta|bold|italic|underline|fixed|smaller|bigger|color|fontfamily|nofill|excerpt|flush\w+|x-\w+|o:p)(?:\s[^<>]{0,1000})?\/?>/gi
// A private-use character stands for a link until it is known whether words already name it.
const MARK = '\ue000'

function withoutMarkup(text: string): string {
  return decodeHTMLStrict(text)
    .replace(/[\p{Cf}\p{Co}\ufffc\ufffd]|\u034f|\ufe0f/gu, '')
    .replace(/(?!\n)[\p{Cc}\p{Z}]/gu, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(/<!--[^<>]*-->|<param>[^<]*<\/param>/g, '')
    .replace(TAG, ' ')
    .replace(/\[(?:cid|image|inline image)\b[^\]]{0,300}\]/gi, '')
    .replace(/<[\w -]{1,80}\.(?:png|jpe?g|gif|pdf)>/gi, '')
    .replace(/[<[(](?:mailto|tel|cid):[^\s>\])]{1,300}[>\])]|\bmailto:/gi, '')
    .replace(/<\s?(?:https?:\/\/|www\.)[^<>]{1,4000}>/gi, `<${MARK}>`)
    .replace(WRAPPED_LINK, MARK)
    .replace(LINK, MARK)
    .replace(/(?<=[^\s:]) ?[<[(] ?\ue000 ?[>\])]/g, '')
    .replace(/[<[(] ?\ue000 ?[>\])]/g, MARK)
    .replace(/\ue000(?:\s*\ue000)+/g, 'some links')
    .replaceAll(MARK, 'a link')
    .replace(/(?<!\S)[!-~]{40,}/g, (word) => (isCode(word) ? '' : word))
}

function isCode(word: string): boolean {
  return /[a-z\d+/=%]{32}/i.test(word.replace(/={3,}/g, ' ')) && !word.includes('@')
}

const BULLET = /^\s*(?:[-*+•·▪●◦‣–—]\s+|[•·▪●])/
const ITEM = /^\s*(?:\d{1,2}[.)]\s|\p{Lu}[\p{L} ]{0,20}:\s|P\.?S\b)/u
// Mail programs wrap at about 72 columns, so a shorter line was ended by its writer.
const WRAPPED_LENGTH = 55

function joinLines(paragraph: string): string {
  const lines = paragraph.split('\n').filter((line) => WORDS.test(withoutSymbols(line)))
  return lines
    .map((line, at) => {
      const words = withoutSymbols(line.replace(BULLET, ''))
      const next = lines[at + 1]
      if (next === undefined || BULLET.test(next) || ITEM.test(next)) return asSentence(words)
      const runsOn =
        line.length >= WRAPPED_LENGTH || /^\s*\p{Ll}/u.test(next) || /[,;]$/.test(words)
      return runsOn ? words : asSentence(words)
    })
    .join(' ')
}

function withoutSymbols(line: string): string {
  return line
    .replace(/[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/gu, ' ')
    .replace(/[\u2190-\u21ff\u2500-\u27bf]/g, ' ')
    .replace(/(?<!\S)(?:[:;]-?[()DPp]|<3)(?=\s|$)/g, ' ')
    .replace(/(?<=\d) ?\* ?(?=\d)/g, ' times ')
    .replace(/(?<!\S)([<>]) ?(?=[$£€]?\d[\d.,]*(?![\w.]*[@>]))/g, (_, sign) =>
      sign === '<' ? 'under ' : 'over '
    )
    .replace(/(?<=\d) ?~ ?(?=\d)/g, ' to ')
    .replace(/~(?=\d)/g, 'about ')
    .replace(/(?<!#)#(?=\d)/g, 'number ')
    .replace(/(?<=\S) ?(?:[|•·]|(?<!-)--(?!-)) ?(?=\S)/g, ', ')
    .replace(/(?:[-=+/\\] ?){2,}[-=+/\\]|--|==|[*_~^`|<>[\]{}\\]|(?<!\p{L})#/gu, ' ')
    .replace(/([!?,$%@:;])\1+/g, '$1')
    .replace(/(?:\. ?){4,}/g, '... ')
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.;!?](?:\s|$))/g, '')
    .replace(/([.!?:]),/g, '$1')
    .replace(/^[\s,]+|[\s=-]+$/g, '')
}
