export { CountryScreen as default } from '@/screens/CountryScreen';
