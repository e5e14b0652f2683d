import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@roomtone/domain/limits.js'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { appendTap, clampTempo, getTappedTempo } from '#core/project-list/tap-tempo.js'
import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { fontFamilies } from '#styles/typography.js'
import { Button } from '#views/components/common/button.js'
import { FieldError } from '#views/components/common/field-error.js'
import { Stepper } from '#views/components/common/stepper.js'
import { Text } from '#views/components/common/text.js'
import { useServices } from '#views/hooks/use-services.js'
import { useStyles } from '#views/hooks/use-theme.js'

// TalkBack activates a button without a press-in.
const TAP_ACTIONS = [{ name: 'activate' }]

/** A tempo that is typed, stepped or tapped. `onChange` only receives valid tempos. */
export function TempoField ({ value, onChange }) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const styles = useStyles(createStyles)
  const tapTimesMs = useRef([])
  const [draft, setDraft] = useState(null)
  const isDraftOutOfRange = Number(draft) > MAX_TEMPO_BPM || (draft?.length === 3 && Number(draft) < MIN_TEMPO_BPM)

  function setTempo (tempoBpm) {
    setDraft(null)
    onChange(clampTempo(tempoBpm))
  }

  function changeDraft (text) {
    const digits = text.replace(/\D/g, '')
    setDraft(digits)
    if (digits !== '') onChange(clampTempo(Number(digits)))
  }

  function registerTap () {
    tapTimesMs.current = appendTap(tapTimesMs.current, clock.getTimeMs())
    setTempo(getTappedTempo(tapTimesMs.current) ?? value)
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant='label' color='textSecondary'>{t('projectList.tempoLabel')}</Text>
      <View style={styles.row}>
        <Stepper
          label={t('projectList.bpm')}
          canDecrease={value > MIN_TEMPO_BPM}
          canIncrease={value < MAX_TEMPO_BPM}
          onDecrease={() => setTempo(value - 1)}
          onIncrease={() => setTempo(value + 1)}
          style={styles.stepper}
        >
          <View style={styles.value}>
            <TextInput
              aria-label={t('projectList.tempoLabel')}
              inputMode='numeric'
              maxLength={3}
              selectTextOnFocus
              allowFontScaling={false}
              value={draft ?? String(value)}
              onChangeText={changeDraft}
              onBlur={() => setDraft(null)}
              style={styles.input}
            />
            <Text variant='caption' color='textSecondary' maxFontSizeMultiplier={1.2}>{t('projectList.bpm')}</Text>
          </View>
        </Stepper>
        <Button
          variant='secondary'
          size='compact'
          label={t('projectList.tap')}
          accessibilityActions={TAP_ACTIONS}
          onAccessibilityAction={registerTap}
          onPressIn={registerTap}
        />
      </View>
      {isDraftOutOfRange && <FieldError message={t('projectList.tempoRange', { min: MIN_TEMPO_BPM, max: MAX_TEMPO_BPM })} />}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepper: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  input: {
    width: 74,
    height: TOUCH_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.display,
    fontSize: 38,
    color: colors.text
  }
})
