import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { retryOpenProject } from '#core/project/thunks.js'
import { spacing } from '#styles/spacing.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { ErrorState } from '#views/components/common/error-state.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { CLIP_HEIGHT, LANE_HEIGHT, RULER_HEIGHT } from '#views/components/timeline/dimensions.js'
import { useStyles } from '#views/hooks/use-theme.js'

const SKELETON_CLIPS = [
  { left: '12%', width: '45%' },
  { left: '30%', width: '35%' },
  { left: 0, width: '65%' },
  { left: '6%', width: '50%' }
]
const ACCESS_LOST_ICONS = { removed: 'account-cancel-outline', deleted: 'trash-can-outline', left: 'exit-to-app' }

function StudioSkeleton () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View accessible role='progressbar' aria-label={t('studio.placeholder.loading')} style={styles.skeleton}>
      {SKELETON_CLIPS.map(({ left, width }) => (
        <View key={width} style={styles.lane}>
          <View style={styles.laneHeader}><Skeleton width={60} height={12} /></View>
          <Skeleton width={width} height={CLIP_HEIGHT} style={{ marginLeft: left }} />
        </View>
      ))}
    </View>
  )
}

/** What the Studio shows in place of the timeline for every project `status` but 'ready'. */
export function StudioPlaceholder ({ status, isOffline }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()

  if (status === 'unavailable') {
    const cause = isOffline ? 'offline' : 'failed'
    return (
      <ErrorState
        icon={isOffline ? 'cloud-off-outline' : undefined}
        title={t(`studio.placeholder.${cause}.title`)}
        message={t(`studio.placeholder.${cause}.message`)}
        onRetry={() => dispatch(retryOpenProject())}
      />
    )
  }
  if (!ACCESS_LOST_ICONS[status]) return <StudioSkeleton />
  return (
    <EmptyState
      icon={ACCESS_LOST_ICONS[status]}
      title={t(`studio.placeholder.${status}.title`)}
      message={t(`studio.placeholder.${status}.message`)}
      actionLabel={t('studio.placeholder.action')}
      onAction={() => navigate('/projects', { replace: true })}
    />
  )
}

const createStyles = ({ colors }) => ({
  skeleton: { flex: 1, overflow: 'hidden', paddingTop: RULER_HEIGHT, borderTopWidth: 1, borderColor: colors.border },
  lane: { height: LANE_HEIGHT, flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.border },
  laneHeader: { width: 92, alignSelf: 'stretch', padding: spacing.md, backgroundColor: colors.surfaceRaised }
})
