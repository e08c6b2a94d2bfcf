export { CitiesScreen as default } from '@/screens/CitiesScreen';
