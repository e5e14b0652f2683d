import { FlashList } from '@shopify/flash-list'
import { createContext, useContext, useRef } from 'react'
import { View } from 'react-native'

const ListRefContext = createContext(null)

// FlashList 2.3 throws if a cell's layout event arrives after the data has shrunk past its index (Shopify/flash-list#2291).
function Cell ({ index, onLayout, ...props }) {
  const listRef = useContext(ListRefContext)
  return <View onLayout={(event) => listRef.current?.getLayout(index) && onLayout(event)} {...props} />
}

/** A FlashList whose data may shrink at any time. `ref`, if given, must be a ref object. */
export function List ({ ref, ...props }) {
  const ownRef = useRef(null)
  const listRef = ref ?? ownRef
  return (
    <ListRefContext value={listRef}>
      <FlashList ref={listRef} CellRendererComponent={Cell} {...props} />
    </ListRefContext>
  )
}
