export { FollowedThreadsScreen as default } from '@/screens/FollowedThreadsScreen';
