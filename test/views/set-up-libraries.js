import { afterEach, jest } from '@jest/globals'
import { cleanup } from '@testing-library/react-native/pure'
import failOnConsole from 'jest-fail-on-console'
import { setUpTests } from 'react-native-reanimated'

// Each factory is the Jest set-up that the library itself publishes.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default)

setUpTests()

// The library's own cleanup yields to timers first, in which a list's first frame would update it outside act().
afterEach(cleanup)

failOnConsole()
