export { PublishersScreen as default } from '@/screens/PublishersScreen';
