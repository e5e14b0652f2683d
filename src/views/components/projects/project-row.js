import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatTime } from '#core/studio/time-format.js'
import { spacing } from '#styles/spacing.js'
import { AvatarStack } from '#views/components/common/avatar-stack.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { ProjectActivity } from './project-activity.js'
import { ProjectCover } from './project-cover.js'

function formatDetails (project, t) {
  return [
    t(`projectList.types.${project.type}`),
    project.type === 'music' && t('projectList.tempo', { tempoBpm: project.tempoBpm }),
    project.durationMs > 0 && formatTime(project.durationMs)
  ].filter(Boolean).join(' · ')
}

export const ProjectRow = memo(function ProjectRow ({ project, onOpen, onShowActions }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const details = formatDetails(project, t)
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={project.title}
        accessibilityHint={details}
        onPress={() => onOpen(project)}
        onLongPress={() => onShowActions(project)}
        style={styles.row}
      >
        <ProjectCover project={project} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant='title' numberOfLines={1} style={styles.title}>{project.title}</Text>
            <AvatarStack members={project.members} />
          </View>
          <Text variant='caption' color='textSecondary' numberOfLines={1}>{details}</Text>
          <ProjectActivity project={project} />
        </View>
      </Touchable>
      <IconButton
        icon='dots-horizontal'
        size={20}
        color='textSecondary'
        label={t('projectList.options', { title: project.title })}
        onPress={() => onShowActions(project)}
        style={styles.options}
      />
    </View>
  )
})

const createStyles = ({ colors }) => ({
  container: { marginHorizontal: spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  text: { flex: 1, gap: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  options: { position: 'absolute', right: -10, bottom: 4 }
})
