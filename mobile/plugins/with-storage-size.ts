import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB. A full cache takes up to 72, in a script of three bytes a character. */
const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '100' }];
    return gradle;
  });

export default withStorageSize;
