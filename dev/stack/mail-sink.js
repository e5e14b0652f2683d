import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { PROJECT_ID, ports, urls } from './addresses.js'
import { listen } from './listen.js'

const AUTH_MAIL_SUBJECTS = { PASSWORD_RESET: 'Reset your password', VERIFY_EMAIL: 'Verify your email' }

function findLinks (text) {
  return text.match(/https?:\/\/\S+/g) ?? []
}

/** The Auth emulator sends no mail. It lists the links that it would have sent. */
async function getAuthMail () {
  const response = await fetch(`${urls.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  const { oobCodes } = await response.json()
  return oobCodes.map(({ email, requestType, oobLink }) => ({
    to: email,
    subject: AUTH_MAIL_SUBJECTS[requestType] ?? requestType,
    text: oobLink,
    links: [oobLink],
    sentAt: null
  }))
}

/** Starts an SMTP server that keeps every message in memory and delivers none. */
export async function startMailSink () {
  const messages = []

  async function storeMessage (stream, session) {
    const { subject, text = '', html } = await simpleParser(stream)
    for (const { address } of session.envelope.rcptTo) {
      messages.push({ to: address, subject, text, html, links: findLinks(text), sentAt: Date.now() })
    }
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) => storeMessage(stream, session).then(() => callback(), callback)
  })
  server.on('error', (error) => console.error(`SMTP sink: ${error.message}`))

  return {
    stop: await listen(server, ports.smtp),
    listMessages: async () => [...await getAuthMail(), ...messages].reverse()
  }
}
