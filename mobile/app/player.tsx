export { PlayerScreen as default } from '@/screens/PlayerScreen';
