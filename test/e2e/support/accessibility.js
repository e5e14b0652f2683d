import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'
import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider']
const CONTROL_SELECTOR = ['button', 'input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join(',')

export async function findAxeViolations (page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`))
}

/** Describes each control under TOUCH_TARGET_SIZE in either direction. `hitSlop` does not count: the web build drops it. */
export function findSmallTouchTargets (page) {
  return page.locator(CONTROL_SELECTOR).filter({ visible: true }).evaluateAll((controls, minSize) => controls
    .filter((control) => !control.closest('[aria-hidden=true]') && getComputedStyle(control).pointerEvents !== 'none')
    .map((control) => {
      const { width, height } = control.getBoundingClientRect()
      return { name: control.ariaLabel ?? control.textContent, width: Math.round(width), height: Math.round(height) }
    })
    .filter(({ width, height }) => Math.min(width, height) < minSize)
    .map(({ name, width, height }) => `"${name}" is ${width} x ${height}`), TOUCH_TARGET_SIZE)
}

export async function expectNoAccessibilityViolations (page) {
  expect([...await findAxeViolations(page), ...await findSmallTouchTargets(page)]).toEqual([])
}
