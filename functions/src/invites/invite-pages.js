import { getSummaryReference } from '#functions/common/references.js'

import { findInvite, getInviteStatus } from './invite-status.js'
import { renderCard } from './render-card.js'

const PAGE_HEADERS = {
  'Content-Security-Policy': 'default-src \'none\'; style-src \'unsafe-inline\'; frame-ancestors \'none\'',
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'no-store',
  'X-Robots-Tag': 'noindex'
}

const CLOSED_INVITE_HEADINGS = {
  expired: 'Invite expired',
  revoked: 'Invite withdrawn',
  accepted: 'Invite already used',
  notFound: 'Invite not found'
}

function createAssociationFiles ({ appleAppId, androidPackageName, androidCertificateFingerprints }) {
  return new Map([
    ['/.well-known/apple-app-site-association', {
      applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': '/invite/*' }] }] }
    }],
    ['/.well-known/assetlinks.json', [{
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: androidPackageName, sha256_cert_fingerprints: androidCertificateFingerprints }
    }]]
  ])
}

function createClosedPage (status) {
  const html = renderCard({ heading: CLOSED_INVITE_HEADINGS[status], message: 'Ask the project’s owner for a new invite.' })
  return { statusCode: status === 'notFound' ? 404 : 410, html }
}

export async function createLandingPage ({ firestore, clock }, path) {
  const invite = (await findInvite(firestore, path))?.data()
  const summary = invite && (await getSummaryReference(firestore, invite.projectId).get()).data()
  if (!summary || summary.deletedAt !== null) return createClosedPage('notFound')
  const status = getInviteStatus(invite, clock.getTimeMs())
  if (status !== 'pending') return createClosedPage(status)

  const owner = summary.members.find(({ role }) => role === 'owner')
  const html = renderCard({
    heading: summary.title,
    message: `${owner.displayName} invited you to record together.`,
    action: { label: 'Open in Roomtone', url: `roomtone://invite/${invite.token}` },
    code: { hint: 'New to Roomtone? Install the app, choose “Join a project” and paste this code:', value: invite.token }
  })
  return { statusCode: 200, html }
}

/** Serves the landing page of an invite link, and the files that let iOS and Android open such a link in the app. */
export async function serveInvitePages (dependencies, request, response) {
  const associationFile = createAssociationFiles(dependencies.config).get(request.path)
  if (associationFile) {
    response.json(associationFile)
    return
  }
  const { statusCode, html } = await createLandingPage(dependencies, request.path)
  response.status(statusCode).set(PAGE_HEADERS).type('html').send(html)
}
