export { ThreadScreen as default } from '@/screens/ThreadScreen';
