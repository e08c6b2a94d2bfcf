export { TopicsScreen as default } from '@/screens/TopicsScreen';
