import commonStrings from './en/common.json'

export const english = {
  common: commonStrings
}
