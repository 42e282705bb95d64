export { CsvExportScreen as default } from '@/screens/csv-export/CsvExportScreen';
