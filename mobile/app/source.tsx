export { SourceErrorScreen as default } from '@/screens/SourceErrorScreen';
