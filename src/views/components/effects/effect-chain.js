import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSharedValue } from 'react-native-reanimated'
import { useDispatch } from 'react-redux'

import { moveEffect } from '#core/effects/thunks.js'
import { useServices } from '#views/hooks/use-services.js'
import { EffectCard } from './effect-card.js'
import { ReorderableRow } from './reorderable-row.js'

/** The track's effects as cards that drag into order. `onCardLayout(effectId, layout)` reports where each one is. */
export function EffectChain ({ effects, expandedId, color, onExpand, onCardLayout }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const dispatch = useDispatch()
  const drag = useSharedValue(null)
  const [heightsById, setHeightsById] = useState({})
  const heights = effects.map(({ id }) => heightsById[id] ?? 0)

  function dropCard (effect, index) {
    if (effects[index] !== effect) {
      haptics.playSelection()
      dispatch(moveEffect(effect.id, index))
    }
    drag.value = null
  }

  function storeLayout (effectId, layout) {
    setHeightsById((previous) => ({ ...previous, [effectId]: layout.height }))
    onCardLayout(effectId, layout)
  }

  return effects.map((effect, index) => (
    <ReorderableRow
      key={effect.id}
      name={t(`effects.names.${effect.type}`)}
      index={index}
      heights={heights}
      drag={drag}
      onDrop={(dropIndex) => dropCard(effect, dropIndex)}
      onLayout={({ nativeEvent }) => storeLayout(effect.id, nativeEvent.layout)}
      renderCard={(handle) => (
        <EffectCard
          effect={effect}
          color={color}
          handle={handle}
          isExpanded={effect.id === expandedId}
          onToggle={() => onExpand(effect.id === expandedId ? null : effect.id)}
        />
      )}
    />
  ))
}
