export { LoopImportScreen as default } from '@/screens/loop-import/LoopImportScreen';
