import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectProjects } from '#core/projects/selectors.js'
import { discardRecoveredTake } from '#core/recording/recovered-list.js'
import { placeRecoveredTake, saveRecoveredTakeToDevice } from '#core/recording/recovered-thunks.js'
import { formatTime } from '#core/studio/time-format.js'
import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { Menu } from '#views/components/common/menu.js'
import { formatAge } from '#views/format/age.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { useStyles } from '#views/hooks/use-theme.js'

export function RecoveredTakeCard ({ take }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigate = useNavigate()
  const [overlay, setOverlay] = useState(null)
  const projects = useSelector(selectProjects)
  const placement = useServerAction((project) => placeRecoveredTake(take, project))
  const saving = useServerAction(() => saveRecoveredTakeToDevice(take))
  const deletion = useServerAction(() => discardRecoveredTake(take.id))
  const isBusy = placement.isPending || saving.isPending

  const closeOverlay = () => setOverlay(null)
  const details = [take.durationMs && formatTime(take.durationMs), formatAge(take.recoveredAt, t)]
  const projectItems = projects.map((project) => ({ key: project.id, label: project.title, onPress: () => placement.mutate(project) }))
  const noProjectItem = { label: t('recording.recovered.noProjects'), icon: 'plus', onPress: () => navigate('/projects/new') }

  return (
    <View style={styles.card}>
      <ListRow
        leading={<Icon name={take.noteClip ? 'piano' : 'microphone'} color='accent' />}
        title={take.name}
        description={details.filter(Boolean).join(' · ')}
        trailing={(
          <IconButton
            icon='delete-outline'
            color='textSecondary'
            label={t('recording.recovered.discardNamed', { name: take.name })}
            disabled={isBusy}
            onPress={() => setOverlay('discard')}
            style={styles.discard}
          />
        )}
      />
      <View style={styles.actions}>
        <Button
          size='compact'
          label={t('recording.recovered.place')}
          disabled={saving.isPending}
          isLoading={placement.isPending}
          onPress={() => setOverlay('projects')}
          style={styles.action}
        />
        {!take.noteClip && (
          <Button
            variant='secondary'
            size='compact'
            label={t('recording.recovered.save')}
            disabled={placement.isPending}
            isLoading={saving.isPending}
            onPress={() => saving.mutate()}
            style={styles.action}
          />
        )}
      </View>
      {overlay === 'projects' && (
        <Menu
          title={t('recording.recovered.place')}
          items={projectItems.length > 0 ? projectItems : [noProjectItem]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'discard' && (
        <ConfirmDialog
          title={t('recording.recovered.discardTitle', { name: take.name })}
          message={t('recording.recovered.discardMessage')}
          confirmLabel={t('recording.recovered.discard')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={closeOverlay}
        />
      )}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised
  },
  discard: { marginRight: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 }
})
