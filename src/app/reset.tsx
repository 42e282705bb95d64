export { ResetScreen as default } from '@/screens/reset/ResetScreen';
