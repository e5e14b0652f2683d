import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectPresenceEntries } from '#core/presence/selectors.js'
import { watchPresence } from '#core/presence/watch-presence.js'
import { selectIsProjectCached } from '#core/projects/selectors.js'
import { selectUnsentTakeCount } from '#core/uploads/selectors.js'
import { formatAge } from '#views/format/age.js'

const PRESENCE_KEYS_BY_COUNT = { 1: 'projectList.oneIsHere', 2: 'projectList.twoAreHere' }

function useOnlineNames (project) {
  const dispatch = useDispatch()
  const entries = useSelector((state) => selectPresenceEntries(state, project.id))
  const isShared = project.members.length > 1

  useEffect(() => {
    if (isShared) return dispatch(watchPresence(project.id))
  }, [dispatch, isShared, project.id])

  return project.members.filter((member) => member.userId in entries).map((member) => member.displayName)
}

function describeActivity ({ project, onlineNames, unsentTakeCount, isOffline, isCached }, t) {
  if (unsentTakeCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      text: t(isOffline ? 'projectList.waitingToUpload' : 'projectList.uploading', { count: unsentTakeCount })
    }
  }
  if (isOffline && !isCached) return { icon: 'cloud-off-outline', text: t('projectList.notOnThisPhone') }
  if (onlineNames.length > 0) {
    const [first, second] = onlineNames
    const key = PRESENCE_KEYS_BY_COUNT[onlineNames.length] ?? 'projectList.manyAreHere'
    return { icon: 'circle-medium', color: 'success', text: t(key, { first, second, total: onlineNames.length }) }
  }
  return { text: formatAge(project.updatedAt, t) }
}

/** The `{ icon, text, color }` of the most useful current fact about a project: uploads, who is in it, or its last edit. */
export function useProjectActivity (project) {
  const { t } = useTranslation()
  const onlineNames = useOnlineNames(project)
  const unsentTakeCount = useSelector((state) => selectUnsentTakeCount(state, project.id))
  const isOffline = useSelector(selectIsOffline)
  const isCached = useSelector((state) => selectIsProjectCached(state, project.id))
  return { color: 'textSecondary', ...describeActivity({ project, onlineNames, unsentTakeCount, isOffline, isCached }, t) }
}
