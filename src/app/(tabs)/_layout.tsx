export { MainTabs as default } from '@/bootstrap/MainTabs';
