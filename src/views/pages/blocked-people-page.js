import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectAreBlockedUsersLoaded, selectBlockedUsers } from '#core/moderation/slice.js'
import { unblockUser } from '#core/moderation/thunks.js'
import { Avatar } from '#views/components/common/avatar.js'
import { Button } from '#views/components/common/button.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { ListRow } from '#views/components/common/list-row.js'
import { UnloadedList } from '#views/components/settings/unloaded-list.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { DetailLayout } from '#views/layouts/detail-layout.js'

export function BlockedPeoplePage () {
  const { t } = useTranslation()
  const blockedUsers = useSelector(selectBlockedUsers)
  const isLoaded = useSelector(selectAreBlockedUsersLoaded)
  const unblocking = useServerAction(unblockUser)
  return (
    <DetailLayout title={t('chat.blocked.title')}>
      {!isLoaded && <UnloadedList />}
      {isLoaded && blockedUsers.length === 0 && (
        <EmptyState icon='cancel' title={t('chat.blocked.emptyTitle')} message={t('chat.blocked.emptyMessage')} />
      )}
      {blockedUsers.map(({ id, displayName }) => (
        <ListRow
          key={id}
          title={displayName}
          leading={<Avatar name={displayName} colorIndex={null} size={32} />}
          action={(
            <Button
              variant='secondary'
              size='compact'
              label={t('chat.blocked.unblock')}
              aria-label={t('chat.blocked.unblockLabel', { name: displayName })}
              onPress={() => unblocking.mutate(id)}
            />
          )}
        />
      ))}
    </DetailLayout>
  )
}
