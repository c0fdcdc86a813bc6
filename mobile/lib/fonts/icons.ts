// The icon set's own component loads its font late, and so draws every icon twice.
export { default as iconFont } from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
export { default as iconCodes } from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

export const ICON_FAMILY = 'MaterialIcons';
