import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { sendMessage } from '#core/chat-outbox/thunks.js'
import { MAX_MESSAGE_LENGTH } from '#core/chat/message.js'
import { selectChatDraft } from '#core/chat/selectors.js'
import { draftChanged } from '#core/chat/slice.js'
import { getPlayheadMs } from '#core/playback/thunks.js'
import { selectProject } from '#core/project/selectors.js'
import { spacing } from '#styles/spacing.js'
import { fontFamilies } from '#styles/typography.js'
import { Chip } from '#views/components/common/chip.js'
import { FieldError } from '#views/components/common/field-error.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { TextField } from '#views/components/common/text-field.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { formatPinnedPosition } from './format-pinned-position.js'

export function MessageComposer () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const project = useSelector(selectProject)
  const draft = useSelector(selectChatDraft)
  const [positionMs, setPositionMs] = useState(null)
  const text = draft.trim()
  const excessLength = text.length - MAX_MESSAGE_LENGTH
  const canSend = text !== '' && excessLength <= 0

  function sendDraft () {
    if (!canSend) return
    dispatch(sendMessage({ text, positionMs }))
    dispatch(draftChanged(''))
    setPositionMs(null)
  }

  const togglePin = () => setPositionMs(positionMs === null ? Math.max(0, Math.round(dispatch(getPlayheadMs()))) : null)

  return (
    <View style={styles.composer}>
      {positionMs !== null && (
        <Chip
          isSelected
          icon='map-marker-outline'
          trailingIcon='close'
          label={formatPinnedPosition({ positionMs, project }, t)}
          accessibilityHint={t('chat.unpinHint')}
          onPress={togglePin}
          style={styles.pin}
        />
      )}
      <View style={styles.row}>
        <TextField
          isLabelHidden
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft}
          onChangeText={(value) => dispatch(draftChanged(value))}
          enterKeyHint='send'
          submitBehavior='submit'
          onSubmitEditing={sendDraft}
          accessory={(
            <IconButton
              icon='map-marker-outline'
              size={20}
              color='textSecondary'
              label={t('chat.pin')}
              isSelected={positionMs !== null}
              onPress={togglePin}
            />
          )}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton icon='arrow-up' color='onAccent' label={t('chat.send')} disabled={!canSend} onPress={sendDraft} style={styles.send} />
      </View>
      {excessLength > 0 && <FieldError message={t('chat.tooLong', { count: excessLength })} />}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  composer: { gap: spacing.xs },
  pin: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  input: { fontFamily: fontFamilies.sans },
  send: { width: 48, height: 'auto', backgroundColor: colors.accent }
})
