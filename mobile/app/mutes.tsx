export { MutesScreen as default } from '@/screens/MutesScreen';
