/** A phone's screen reader orders rows by their place on screen, so a plain view is fine. */

export { View as ListCell } from 'react-native';
