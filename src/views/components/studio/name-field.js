import { useEffect, useLayoutEffect, useRef, useState } from 'react'

import { TextField } from '#views/components/common/text-field.js'

/** Saves on blur, on submit and when its sheet closes, so typed text is never lost. An emptied name is left as it was. */
export function NameField ({ value, onSave, ...fieldProps }) {
  const [draft, setDraft] = useState(null)

  function saveDraft () {
    const name = draft?.trim()
    if (name && name !== value) onSave(name)
    setDraft(null)
  }

  const saveDraftRef = useRef(saveDraft)
  useEffect(() => { saveDraftRef.current = saveDraft })
  // A layout effect's cleanup runs before the page's own cleanup closes the project.
  useLayoutEffect(() => () => saveDraftRef.current(), [])

  return (
    <TextField
      value={draft ?? value}
      onChangeText={setDraft}
      onBlur={saveDraft}
      onSubmitEditing={saveDraft}
      enterKeyHint='done'
      {...fieldProps}
    />
  )
}
