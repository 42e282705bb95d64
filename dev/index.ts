import { Platform } from 'react-native';

// One dev server gives the browser the fakes and gives a phone the device adapters.
if (Platform.OS === 'web') {
  require('./preview');
} else {
  require('../index');
}
