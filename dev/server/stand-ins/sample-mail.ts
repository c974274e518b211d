import type { SendMailOptions } from 'nodemailer'

/** Oldest first. */
export const sampleMail: SendMailOptions[] = [
  {
    from: 'Walter Finch <walter@finch.example>',
    replyTo: 'walter.finch@quickpost.example',
    subject: 'A small favour',
    text: 'Rose,\n\nI am travelling and cannot call. Could you buy two gift cards for my niece today, and send me the codes?\n\nWalter',
  },
  {
    from: 'Tom Alder <tom@alder.example>',
    subject: 'The children in the snow',
    attachments: ['IMG_2041.jpg', 'IMG_2042.jpg'].map((filename) => ({
      filename,
      content: 'snow',
    })),
  },
  {
    from: 'Maple Street Library <desk@library.example>',
    subject: 'Your book is ready',
    html: `<h1>Good news, Rose</h1>
      <p>The large-print book that you asked for is at the front desk until Friday.</p>
      <hr><p><a href="https://library.example/hours">See our opening hours</a></p>`,
  },
  {
    from: 'Ana Ruiz <ana@ruiz.example>',
    subject: 'Re: Sunday lunch',
    messageId: '<lunch-2@ruiz.example>',
    references: '<lunch-1@mailbox.example>',
    text: `Hello Mum,

Sunday is perfect. Shall I pick you up at noon?

Love,
Ana

P.S. I am making the lemon cake.

On Tue, Jan 5, 2027 at 9:14 AM Rose Alder <rose@mailbox.example> wrote:
> Would Sunday suit you better than Saturday?`,
  },
]
