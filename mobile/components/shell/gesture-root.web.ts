// A page has no navigation gestures, so it is spared the library's weight.
export { View as GestureRoot } from 'react-native'
