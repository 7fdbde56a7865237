export { ReadTab as default } from '@/screens/read/ReadTab';
