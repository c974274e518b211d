import type { Attachment } from 'mailparser'
import { speakableLine } from './speakable'

/** "Attached: 2 pictures and a PDF document called Menu." Empty when there is nothing to tell. */
export function describeAttachments(attachments: Attachment[]): string {
  const files = attachments.filter(({ contentType }) => !PLUMBING.test(contentType))
  const groups = new Map<string, Attachment[]>()
  for (const file of files) groups.set(kindOf(file), [...(groups.get(kindOf(file)) ?? []), file])
  if (groups.size === 0) return ''
  const phrases = [...groups].map(([kind, group]) => describeGroup(kind, group))
  return `Attached ${files.length === 1 ? 'is' : 'are'} ${list.format(phrases)}.`
}

const list = new Intl.ListFormat('en-GB')
const MOST_NAMES = 3
const PLUMBING = /(?:pkcs7|pgp)-signature|pgp-encrypted|applefile|x-amp-html|watch-html/

const KINDS: [kind: string, sign: RegExp][] = [
  ['program', /\.(?:exe|msi|scr|bat|cmd|js|vbs|jar|apk|lnk)$/],
  ['picture', /^image\/|\.(?:jpe?g|png|gif|heic|webp)$/],
  ['video', /^video\/|\.(?:mp4|mov)$/],
  ['sound recording', /^audio\/|\.(?:mp3|m4a|wav)$/],
  ['PDF document', /pdf\b/],
  ['spreadsheet', /spreadsheet|excel|\.(?:xlsx?|csv)$/],
  ['slide show', /presentation|powerpoint|\.pp[st]x?$/],
  ['document', /msword|wordprocessing|opendocument|\.(?:docx?|rtf|pages)$/],
  ['contact card', /vcard|\.vcf$/],
  ['calendar file', /calendar|\.ics$/],
  ['compressed folder', /zip|\.(?:rar|7z|tar|t?gz)$/],
  ['message', /^message\//],
  ['web page', /^text\/html/],
  ['text file', /^text\//],
]

function kindOf({ contentType, filename = '' }: Attachment): string {
  const clues = `${contentType} ${filename}`.toLowerCase()
  return KINDS.find(([, sign]) => sign.test(clues))?.[0] ?? 'file'
}

function describeGroup(kind: string, files: Attachment[]): string {
  const counted = files.length === 1 ? `a ${kind}` : `${files.length} ${kind}s`
  const names = files.map(nameOf)
  const isNamed = names.length <= MOST_NAMES && names.every(Boolean)
  return isNamed ? `${counted} called ${list.format(new Set(names))}` : counted
}

const MACHINE_NAME =
  /^(?:img|image|photo|pic|dscn?|pxl|vid|att|untitled|noname|unnamed)?[\d\s]*$|[\da-f]{12}|\d{7}/i

function nameOf({ filename = '' }: Attachment): string {
  const stem = filename.replace(/^.*[/\\]/, '').replace(/\.\w{1,5}$/, '')
  const name = speakableLine(stem.replace(/[-_.+]+/g, ' '))
  return MACHINE_NAME.test(name) || name.length > 80 || name.includes('=?') ? '' : name
}
