import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { Text } from './text.js'

/** A Text whose string a screen reader says when it appears or changes. */
export function StatusText ({ children, ...props }) {
  useAnnouncement(children)
  return <Text {...props}>{children}</Text>
}
