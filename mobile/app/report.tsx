export { ReportScreen as default } from '@/screens/ReportScreen';
