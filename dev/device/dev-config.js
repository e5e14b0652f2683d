export function createDevConfig ({ projectId, ports }) {
  const linkBaseUrl = `http://localhost:${ports.app}`
  return {
    linkBaseUrl,
    termsUrl: 'https://example.test/terms',
    privacyUrl: 'https://example.test/privacy',
    supportEmail: 'support@example.test',
    iceServers: [],
    firebase: { projectId, apiKey: 'emulator' }
  }
}
