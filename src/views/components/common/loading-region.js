import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

/** Presents the Skeletons in `children` to a screen reader as one "Loading". */
export function LoadingRegion (props) {
  const { t } = useTranslation()
  return <View accessible role='progressbar' aria-label={t('common.loading')} {...props} />
}
