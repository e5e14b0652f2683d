import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useLocation, useNavigate, useOutlet } from 'react-router-native'

import { spacing } from '#styles/spacing.js'
import { fontFamilies } from '#styles/typography.js'
import { NoticeArea } from '#views/components/app/notice-area.js'
import { CoveredView } from '#views/components/common/covered-view.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useStyles } from '#views/hooks/use-theme.js'

const TABS = [
  { path: '/projects', icon: 'view-agenda-outline', labelKey: 'projectList.title' },
  { path: '/settings', icon: 'cog-outline', labelKey: 'settings.title' }
]

/** Shows a tab's page as `children`. A nested route is a sheet that also covers the tab bar. */
export function TabLayout ({ children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const sheet = useOutlet()

  return (
    <>
      <CoveredView isCovered={sheet !== null}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
          {children}
          <NoticeArea />
        </SafeAreaView>
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
          <View role='tablist' style={styles.tabs}>
            {TABS.map(({ path, icon, labelKey }) => {
              const isSelected = pathname.startsWith(path)
              const color = isSelected ? 'text' : 'textSecondary'
              return (
                <Touchable
                  key={path}
                  role='tab'
                  aria-label={t(labelKey)}
                  aria-selected={isSelected}
                  onPress={() => navigate(path, { replace: true })}
                  style={styles.tab}
                >
                  <Icon name={icon} color={color} />
                  <Text variant='label' color={color} style={isSelected && styles.selectedLabel}>{t(labelKey)}</Text>
                </Touchable>
              )
            })}
          </View>
        </SafeAreaView>
      </CoveredView>
      {sheet}
    </>
  )
}

const createStyles = ({ colors }) => ({
  page: { flex: 1 },
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceSunken },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  selectedLabel: { fontFamily: fontFamilies.monoBold }
})
