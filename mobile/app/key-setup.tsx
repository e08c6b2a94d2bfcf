export { KeySetupScreen as default } from '@/screens/KeySetupScreen';
