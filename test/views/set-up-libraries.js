import { jest } from '@jest/globals'
import { setUpTests } from 'react-native-reanimated'

// Each factory is the Jest set-up that the library itself publishes.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default)

setUpTests()
