// Android and browsers keep the focused field in view by themselves.
export { ScrollView as FieldScroller } from 'react-native';
