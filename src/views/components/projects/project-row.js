import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatTime } from '#core/studio/time-format.js'
import { spacing } from '#styles/spacing.js'
import { AvatarStack } from '#views/components/common/avatar-stack.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { useProjectActivity } from './use-project-activity.js'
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
  const activity = useProjectActivity(project)
  const isNarrow = useIsNarrowLayout()
  const lineCount = isNarrow ? 2 : 1
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={project.title}
        accessibilityValue={{ text: `${details}, ${activity.text}` }}
        onPress={() => onOpen(project)}
        onLongPress={() => onShowActions(project)}
        style={styles.row}
      >
        {!isNarrow && <ProjectCover project={project} />}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant='title' numberOfLines={lineCount} style={styles.flexible}>{project.title}</Text>
            <AvatarStack members={project.members} />
          </View>
          <Text variant='caption' color='textSecondary' numberOfLines={lineCount}>{details}</Text>
          <View style={styles.activity}>
            {activity.icon && <Icon name={activity.icon} size={14} color={activity.color} />}
            <Text variant='caption' color={activity.color} numberOfLines={lineCount} style={styles.flexible}>{activity.text}</Text>
          </View>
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
  activity: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.xl },
  flexible: { flex: 1 },
  options: { position: 'absolute', right: -10, bottom: 4 }
})
