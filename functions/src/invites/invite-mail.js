import { DAY_MS, INVITE_LIFETIME_MS } from '@roomtone/domain/limits.js'
import { renderCard } from './render-card.js'

// Control characters would let a title start a line of its own in the text part.
function replaceControlCharacters (text) {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
}

export function createInviteMail ({ from, invite, inviterName, title }) {
  const subject = replaceControlCharacters(`${inviterName} invited you to “${title}” on Roomtone`)
  const codeHint = 'If the link doesn’t open the app, choose “Join a project” in Roomtone and paste this code:'
  const footer = `This invite works for ${INVITE_LIFETIME_MS / DAY_MS} days, and only for an account with the address ${invite.email}.`
  return {
    from,
    to: { name: '', address: invite.email },
    subject,
    text: [`${subject}.`, `Join the project:\n${invite.url}`, `${codeHint}\n${invite.token}`, footer].join('\n\n'),
    html: renderCard({
      heading: title,
      message: `${inviterName} invited you to record together.`,
      action: { label: 'Join the project', url: invite.url },
      code: { hint: codeHint, value: invite.token },
      footer
    })
  }
}
