import { Easing, type WithTimingConfig } from 'react-native-reanimated';

// Reanimated finishes a timing at once when the system asks for reduced motion.
export const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
export const EXIT_TIMING: WithTimingConfig = { duration: 160, easing: Easing.in(Easing.cubic) };
