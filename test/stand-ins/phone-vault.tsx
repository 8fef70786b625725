import { Text } from 'react-native';
import { memoryKeyStore } from './memory-key-store';

/** A keychain in memory, a file picker that the user closes, and a viewer that says what it was given. */
export function vaultAbilities() {
  const Pages = ({ bytes, type }) => <Text>{`Showing ${bytes.length} bytes as ${type}`}</Text>;
  return { keyStore: memoryKeyStore(), chooseFiles: (take) => take([]), loadViewer: async () => ({ Pages }) };
}
