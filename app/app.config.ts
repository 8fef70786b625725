import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Grief Support Companion',
  slug: 'grief-support-companion',
  scheme: 'griefcompanion',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    'expo-secure-store',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
