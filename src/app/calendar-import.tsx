export { CalendarImportScreen as default } from '@/screens/calendar-import/CalendarImportScreen';
