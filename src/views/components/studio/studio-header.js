import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { selectIsGroupRecording } from '#core/group-recording/selectors.js'
import { selectProject, selectSyncStatus } from '#core/project/selectors.js'
import { selectProjectSummary } from '#core/projects/selectors.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { spacing } from '#styles/spacing.js'
import { ChatButton } from '#views/components/chat/chat-button.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { PresenceAvatars } from '#views/components/presence/presence-avatars.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useTheme } from '#views/hooks/use-theme.js'

const STATUS_COLORS = {
  saved: { dot: 'success', text: 'textSecondary' },
  saving: { dot: 'textSecondary', text: 'textSecondary' },
  offline: { dot: 'warning', text: 'warning' },
  recording: { dot: 'accent', text: 'accent' },
  recordingTogether: { dot: 'accent', text: 'accent' }
}

function selectHeaderStatus (state) {
  if (!selectIsTransportLocked(state)) return selectSyncStatus(state)
  return selectIsGroupRecording(state) ? 'recordingTogether' : 'recording'
}

function HeaderStatus () {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const status = useSelector(selectHeaderStatus)
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[STATUS_COLORS[status].dot] }]} />
      <Text variant='micro' color={STATUS_COLORS[status].text} numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.statusText}>
        {t(`studio.status.${status}`)}
      </Text>
    </View>
  )
}

function HeaderRow ({ children }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  return (
    <View style={styles.header}>
      <IconButton icon='chevron-left' label={t('studio.header.back')} size={24} onPress={() => navigate('/projects', { replace: true })} />
      {children}
    </View>
  )
}

/** The header while the project is not loaded. The project list supplies the title when it has one. */
export function ClosedStudioHeader () {
  const { projectId } = useParams()
  const title = useSelector((state) => selectProjectSummary(state, projectId)?.title)
  return (
    <HeaderRow>
      <View style={styles.titleBlock}>
        <Text variant='strong' numberOfLines={1}>{title}</Text>
      </View>
    </HeaderRow>
  )
}

export function StudioHeader () {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const title = useSelector((state) => selectProject(state).title)
  return (
    <HeaderRow>
      <Touchable accessibilityHint={t('studio.header.titleHint')} onPress={() => openSheet('project')} style={styles.titleBlock}>
        <Text variant='strong' numberOfLines={1} maxFontSizeMultiplier={1.4}>{title}</Text>
        <HeaderStatus />
      </Touchable>
      <PresenceAvatars />
      <ChatButton />
      <IconButton icon='account-plus-outline' label={t('studio.header.invite')} onPress={() => openSheet('invite')} />
      <IconButton icon='export-variant' label={t('studio.header.export')} onPress={() => openSheet('export')} />
    </HeaderRow>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  titleBlock: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: spacing.xs, paddingRight: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statusText: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: 3 }
})
