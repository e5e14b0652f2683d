export const TEST_ACCOUNTS = [
  { displayName: 'Test Host', email: 'host@example.test', password: 'roomtone' },
  { displayName: 'Test Guest', email: 'guest@example.test', password: 'roomtone' }
]
