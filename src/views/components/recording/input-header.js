import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { chooseInput, closeMicrophone } from '#core/recording/input-thunks.js'
import { selectIsRecording, selectRoute } from '#core/recording/selectors.js'
import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Icon } from '#views/components/common/icon.js'
import { Menu } from '#views/components/common/menu.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'

import { LevelReadout } from './level-readout.js'
import { getPortName } from './port-names.js'

export function InputHeader ({ level }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { input, inputs } = useSelector(selectRoute)
  const isRecording = useSelector(selectIsRecording)
  const canChoose = !isRecording && inputs.length > 1
  const Title = canChoose ? Touchable : View
  const menuItems = inputs.map((port) => ({
    key: port.id,
    label: getPortName(port, t),
    isSelected: port.id === input?.id,
    onPress: () => dispatch(chooseInput(port.id))
  }))

  return (
    <View style={styles.row}>
      <Title onPress={canChoose ? () => setIsMenuOpen(true) : undefined} style={styles.title}>
        <Text variant='label' color='textSecondary' numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
          {input ? t('recording.input.named', { name: getPortName(input, t) }) : t('recording.input.title')}
        </Text>
        {canChoose && <Icon name='chevron-down' size={16} color='textSecondary' />}
      </Title>
      <LevelReadout level={level} />
      {!isRecording && (
        <IconButton
          icon='close'
          color='textSecondary'
          label={t('recording.input.close')}
          onPress={() => dispatch(closeMicrophone())}
          style={styles.close}
        />
      )}
      {isMenuOpen && <Menu title={t('recording.input.title')} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: TOUCH_TARGET_SIZE },
  label: { flexShrink: 1 },
  close: { marginRight: -spacing.md }
})
