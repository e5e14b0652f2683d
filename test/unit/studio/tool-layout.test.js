import assert from 'node:assert/strict'
import { test } from 'node:test'

import { splitTools } from '#views/components/studio/tool-layout.js'

const CLIP_TOOLS = ['Done', 'Notes', 'Split', 'Duplicate', 'Edit', 'Effects', 'Delete']
  .map((label) => ({ label, isSecondary: label.startsWith('E') }))

function listMenuLabels ({ tools = CLIP_TOOLS, width, fontScale = 1 }) {
  return splitTools(tools, { width, fontScale, menuLabel: 'More' }).menuTools.map((tool) => tool.label)
}

test('tools that fit need no menu', () => {
  assert.deepEqual(listMenuLabels({ width: 360 }), [])
})

test('secondary tools move to the menu on a narrow phone', () => {
  assert.deepEqual(listMenuLabels({ width: 320 }), ['Edit', 'Effects'])
})

test('large text moves further tools to the menu, from the end', () => {
  assert.deepEqual(listMenuLabels({ width: 320, fontScale: 1.5 }), ['Edit', 'Effects', 'Delete'])
})

test('a menu tool stays in the menu at any width', () => {
  assert.deepEqual(listMenuLabels({ tools: [{ label: 'Range' }, { label: 'Mixer', isInMenu: true }], width: 1000 }), ['Mixer'])
})
