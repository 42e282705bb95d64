export { SnapshotsScreen as default } from '@/screens/snapshots/SnapshotsScreen';
