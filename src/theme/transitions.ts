import { Easing } from 'react-native-reanimated';

// Reanimated finishes a timing at once when the system asks for reduced motion.
export const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
