import { useEffect, useState } from 'react'
import { Modal, StyleSheet, View } from 'react-native'

import { createEmitter } from '#dev/device/create-emitter.js'
import { spacing } from '#styles/spacing.js'
import { lightTheme } from '#styles/themes.js'
import { Button } from '#views/components/common/button.js'
import { Text } from '#views/components/common/text.js'

const requestEmitter = createEmitter()

/** Shows the sandbox sheet and resolves with the pressed choice. The last choice dismisses it. */
export function requestSandboxChoice ({ title, choices }) {
  return new Promise((resolve) => requestEmitter.emit({ title, choices, resolve }))
}

export function SandboxSheet () {
  const [request, setRequest] = useState(null)
  useEffect(() => requestEmitter.subscribe(setRequest), [])
  if (!request) return null

  function selectChoice (choice) {
    setRequest(null)
    request.resolve(choice)
  }

  return (
    <Modal transparent aria-label='Sandbox store' onRequestClose={() => selectChoice(request.choices.at(-1))}>
      <View style={styles.scrim}>
        <View style={styles.panel}>
          <Text variant='label' color='textSecondary'>Sandbox store</Text>
          <Text variant='strong'>{request.title}</Text>
          {request.choices.map((choice) => <Button key={choice} variant='secondary' label={choice} onPress={() => selectChoice(choice)} />)}
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: lightTheme.colors.scrim },
  panel: { gap: spacing.sm, padding: spacing.xl, backgroundColor: lightTheme.colors.surfaceRaised }
})
