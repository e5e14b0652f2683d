export const TEST_ACCOUNTS = [
  { uid: 'test-host', displayName: 'Test Host', email: 'host@example.test', password: 'roomtone' },
  { uid: 'test-guest', displayName: 'Test Guest', email: 'guest@example.test', password: 'roomtone' }
]
